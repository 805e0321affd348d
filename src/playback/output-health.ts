/** The ticks to wait before each consecutive retry. */
export const RETRY_DELAY_TICKS = [0, 0, 1, 1, 2, 4, 8, 15, 30];
/** Output that has rendered for this many ticks counts as recovered. */
const STABLE_TICK_COUNT = 10;
const STALL_TICK_COUNT = 3;
/** Ticks that queued behind a busy JavaScript thread arrive together, so a stall must also last this long. */
const MINIMUM_STALL_MS = 2000;
/** iOS suspends a silent app. Its pending retry must not start the sound when the user opens it hours later. */
const RETRY_EXPIRY_MS = 120_000;

/** Detects stalled output and schedules bounded retries. The engine's ticks are its only timer. */
export class OutputHealth {
  /** The time of the latest failure. */
  failedAtMs = 0;
  private failureCount = 0;
  private renderedTickCount = 0;
  private stalledTickCount = 0;
  private renderedAtMs = 0;
  private remainingDelayTicks = 0;

  resetFailures(): void {
    this.failureCount = 0;
  }

  recordStart(): void {
    this.stalledTickCount = 0;
    this.renderedAtMs = Date.now();
  }

  recordTick(hasRendered: boolean): void {
    this.remainingDelayTicks -= 1;
    this.stalledTickCount = hasRendered ? 0 : this.stalledTickCount + 1;
    if (!hasRendered) return;
    this.renderedTickCount += 1;
    this.renderedAtMs = Date.now();
  }

  /** A routine failure, such as a configuration change, accumulates only while output never renders in between. */
  recordFailure(isRoutine: boolean): void {
    if (this.renderedTickCount >= (isRoutine ? 1 : STABLE_TICK_COUNT)) this.resetFailures();
    this.remainingDelayTicks = RETRY_DELAY_TICKS[this.failureCount] ?? 0;
    this.failureCount += 1;
    this.renderedTickCount = 0;
    this.failedAtMs = Date.now();
  }

  isStalled(): boolean {
    // The absolute value covers a clock that was set back.
    return this.stalledTickCount >= STALL_TICK_COUNT && Math.abs(Date.now() - this.renderedAtMs) >= MINIMUM_STALL_MS;
  }

  getRecoveryAction(): 'retry' | 'wait' | 'abort' {
    if (this.failureCount > RETRY_DELAY_TICKS.length || Date.now() - this.failedAtMs > RETRY_EXPIRY_MS) return 'abort';
    return this.remainingDelayTicks > 0 ? 'wait' : 'retry';
  }
}
