/** A clock that runs at normal speed, at an adjustable offset from the system's. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    getOffsetMs: () => offsetMs,
    addOffset(durationMs) {
      offsetMs += durationMs;
    },
    setCurrentTime(date) {
      offsetMs = date - Date.now();
    },
  };
}
