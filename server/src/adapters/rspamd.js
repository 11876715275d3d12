import http from 'node:http';
import https from 'node:https';
import {json} from 'node:stream/consumers';

const SCAN_TIMEOUT_MS = 30_000;

/** An SMTPUTF8 envelope can hold characters that an HTTP header cannot. */
function toHeaderValue(text) {
  return text.replace(/[^ -~]/g, '?');
}

/** Not `fetch`, which copies the whole body on the event loop. */
function postBuffer(url, headers, body) {
  const {request} = url.protocol === 'https:' ? https : http;
  const signal = AbortSignal.timeout(SCAN_TIMEOUT_MS);
  return new Promise((resolve, reject) => {
    request(url, {method: 'POST', headers, signal}, resolve)
      .on('error', reject)
      .end(body);
  });
}

export function createRspamdScanner({rspamdUrl}) {
  const url = new URL(`${rspamdUrl}/checkv2`);

  return {
    /** Resolves to the spam score of `raw`. Rejects when rspamd gives none. */
    async scoreMessage(raw, {ip, helo, sender, recipients}) {
      const headers = {
        IP: toHeaderValue(ip),
        Helo: toHeaderValue(helo),
        From: toHeaderValue(sender || '<>'),
        Rcpt: recipients.map(toHeaderValue),
      };
      const response = await postBuffer(url, headers, raw);
      const {score} = await json(response);
      if (response.statusCode !== 200 || !Number.isFinite(score)) {
        throw new Error(
          `rspamd answered HTTP ${response.statusCode} with score ${score}`,
        );
      }
      return score;
    },
  };
}
