import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { set as setDateValues } from 'date-fns/set';
import * as v from 'valibot';

export const MINUTES_PER_DAY = 24 * 60;
const TIMER_MINUTES_RANGE = { minimum: 15, maximum: 12 * 60 };
export const FADE_MINUTES_RANGE = { minimum: 1, maximum: 30 };
export const TIMER_EXTENSION_SECONDS = 15 * 60;

/** A `duration` counts playing time, so a pause holds it. A `clockTime` follows the device's clock. */
export const TIMER_KINDS = ['duration', 'clockTime'] as const;
export type TimerKind = (typeof TIMER_KINDS)[number];

function createMinutesSchema(range: { minimum: number; maximum: number }): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(range.minimum), v.maxValue(range.maximum));
}

/** What the user last chose in the timer sheet. */
export const timerChoiceSchema = v.object({
  kind: v.picklist(TIMER_KINDS),
  durationMinutes: createMinutesSchema(TIMER_MINUTES_RANGE),
  /** Minutes after local midnight. */
  clockMinutes: createMinutesSchema({ minimum: 0, maximum: MINUTES_PER_DAY - 1 }),
  fadeMinutes: createMinutesSchema(FADE_MINUTES_RANGE),
});
export type TimerChoice = v.InferOutput<typeof timerChoiceSchema>;

export const DEFAULT_TIMER_CHOICE: TimerChoice = {
  kind: 'duration',
  durationMinutes: 45,
  clockMinutes: 7 * 60,
  fadeMinutes: 5,
};

export interface SleepTimer {
  kind: TimerKind;
  endsAtMs: number;
  /** The time at which a pause held the countdown, or `null` while it runs. */
  heldAtMs: number | null;
  fadeSeconds: number;
}

export function getRemainingSeconds(timer: SleepTimer, nowMs: number): number {
  return Math.max(0, (timer.endsAtMs - (timer.heldAtMs ?? nowMs)) / 1000);
}

/** Returns the first time after `nowMs` at which the local clock reads `clockMinutes` after midnight. */
export function getNextClockTimeMs(clockMinutes: number, nowMs: number): number {
  const clockTime = { hours: Math.floor(clockMinutes / 60), minutes: clockMinutes % 60, seconds: 0, milliseconds: 0 };
  const todayMs = setDateValues(nowMs, clockTime).getTime();
  return todayMs > nowMs ? todayMs : setDateValues(addDays(nowMs, 1), clockTime).getTime();
}

/** Returns the time at which a timer for `choice` that starts at `nowMs` ends. */
export function getChoiceEndMs(choice: TimerChoice, nowMs: number): number {
  if (choice.kind === 'clockTime') return getNextClockTimeMs(choice.clockMinutes, nowMs);
  return addMinutes(nowMs, choice.durationMinutes).getTime();
}
