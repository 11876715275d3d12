/** Calls `runTask` every `intervalMs`, skipping a call while the last is in progress. It must not reject. */
export function createIntervalTask(intervalMs, runTask) {
  let timer;
  let activeRun;

  return {
    start() {
      timer = setInterval(() => {
        activeRun ??= runTask().finally(() => {
          activeRun = undefined;
        });
      }, intervalMs);
    },

    async stop() {
      clearInterval(timer);
      await activeRun;
    },
  };
}
