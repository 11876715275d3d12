const SCAN_TIMEOUT_MS = 30_000;

/** An SMTPUTF8 envelope can hold characters that an HTTP header cannot. */
function toHeaderValue(text) {
  return text.replace(/[^ -~]/g, '?');
}

export function createRspamdScanner({rspamdUrl}) {
  return {
    /** Resolves to the spam score of `raw`. Rejects when rspamd gives none. */
    async scoreMessage(raw, {ip, helo, sender, recipients}) {
      const headers = [
        ['IP', ip],
        ['Helo', helo],
        ['From', sender || '<>'],
        ...recipients.map(address => ['Rcpt', address]),
      ];
      const response = await fetch(`${rspamdUrl}/checkv2`, {
        method: 'POST',
        headers: headers.map(([name, value]) => [name, toHeaderValue(value)]),
        body: raw,
        signal: AbortSignal.timeout(SCAN_TIMEOUT_MS),
      });
      const {score} = await response.json();
      if (!response.ok || !Number.isFinite(score)) {
        throw new Error(
          `rspamd answered HTTP ${response.status} with score ${score}`,
        );
      }
      return score;
    },
  };
}
