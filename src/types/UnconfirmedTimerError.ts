/** A stop that would record a timer of over 12 hours without its member's confirmation. */
export class UnconfirmedTimerError extends Error {
  constructor(timerId: string) {
    super(`timerId=${timerId} exceeds 12 hours; expected a confirmed end time`);
    this.name = "UnconfirmedTimerError";
  }
}
