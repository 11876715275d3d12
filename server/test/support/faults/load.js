import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {createHttpClient} from '../httpClient.js';
import {submitMessage} from '../smtp.js';

const MAX_ATTEMPT_COUNT = 600;
const RETRY_DELAY_MS = 100;
const THREAD_COUNT = 160;
const ATTACHMENT_INTERVAL = 10;

/** Calls `operation(server)` on each of `servers` in turn until it succeeds, as a real client does. */
async function retryOnServers(servers, firstIndex, operation) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await operation(
        servers[(firstIndex + attemptCount) % servers.length],
      );
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || error.responseCode >= 500) {
        throw error;
      }
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}

/** Resolves to `runTask(index)` for each index below `taskCount`. Each worker pauses `intervalMs` between tasks. */
export async function runTasks({taskCount, workerCount, intervalMs}, runTask) {
  const results = [];
  let nextIndex = 0;
  async function runWorker() {
    while (nextIndex < taskCount) {
      const index = nextIndex++;
      [results[index]] = await Promise.all([
        runTask(index),
        setTimeout(intervalMs),
      ]);
    }
  }
  await Promise.all(Array.from({length: workerCount}, runWorker));
  return results;
}

/** Delivers the same bytes until a server answers 250, and resolves to the subject. */
export async function deliverInbound(servers, owners, index) {
  const threadIndex = index % THREAD_COUNT;
  const message = {
    to: owners[threadIndex % owners.length].address,
    subject: `Inbound ${index}`,
    text: `Message number ${index}.`,
    messageId: `<inbound-${index}@weber.example>`,
    references: `<thread-${threadIndex}@weber.example>`,
    date: new Date(),
    baseBoundary: 'boundary',
    attachments:
      index % ATTACHMENT_INTERVAL === 0
        ? [{filename: 'note.txt', content: `Note ${index}`}]
        : [],
  };
  await retryOnServers(servers, Math.floor(index / owners.length), server =>
    submitMessage(server.smtpPort, message),
  );
  return message.subject;
}

export function getOutboundRecipient(index) {
  return `client-${index}@customer.example`;
}

/** Sends to a recipient of its own, and resolves to `{recipient, isUndone}`. */
export async function sendOutbound(servers, owners, index, shouldUndo) {
  const {session} = owners[index % owners.length];
  const recipient = getOutboundRecipient(index);

  function postWithRetry(...parameters) {
    return retryOnServers(servers, index, async ({apiUrl}) => {
      const response = await createHttpClient(
        apiUrl,
        () => session.accessToken,
      ).post(...parameters);
      if (response.status >= 500) {
        throw new Error(`POST ${parameters[0]} answered ${response.status}`);
      }
      return response;
    });
  }

  const {body} = await postWithRetry(
    '/messages/send',
    {to: [recipient], subject: `Outbound ${index}`},
    {'Idempotency-Key': randomUUID()},
  );
  const isUndone =
    shouldUndo &&
    (await postWithRetry(`/messages/${body.id}/undo`)).status === 200;
  return {recipient, isUndone};
}
