export function addMilliseconds(time, durationMs) {
  return new Date(time.getTime() + durationMs);
}
