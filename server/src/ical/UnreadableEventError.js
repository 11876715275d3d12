/** `reason` is the code under which an import lists the event. */
export class UnreadableEventError extends Error {
  constructor(reason) {
    super(`VEVENT is unreadable with reason ${reason}`);
    this.reason = reason;
  }
}
