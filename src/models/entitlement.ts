import { addDays } from 'date-fns/addDays';
import { max as getLatestDate } from 'date-fns/max';
import * as v from 'valibot';
import { timestampSchema } from './field-schemas';

export const TRIAL_SECONDS = 86_400;
/** The assumed duration of playback without a sleep timer. */
export const NIGHT_SECONDS = 10 * 3600;
/** How long the last known purchase is trusted without confirmation from the store. */
const GRACE_DAY_COUNT = 7;

/** The stored entitlement. The Support ID is kept apart from it, in secure storage. */
export const entitlementSchema = v.object({
  trialUsedSec: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(TRIAL_SECONDS)),
  state: v.picklist(['trial', 'expired', 'subscribed', 'lifetime']),
  subscriptionRenewsAt: v.nullable(timestampSchema),
  /** When the store last confirmed a purchase. */
  lastVerifiedAt: v.nullable(timestampSchema),
  /** When the store first omitted a Lifetime purchase that it has not listed since. */
  firstUnlistedAt: v.optional(v.nullable(timestampSchema), null),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const NEW_ENTITLEMENT: Entitlement = {
  trialUsedSec: 0,
  state: 'trial',
  subscriptionRenewsAt: null,
  lastVerifiedAt: null,
  firstUnlistedAt: null,
};

/** What the store reports. `none` means that it lists no purchase, and `revoked` that it refunded one. */
export interface StoreEntitlement {
  state: 'none' | 'pending' | 'revoked' | 'subscribed' | 'lifetime';
  renewsAt: string | null;
}

/** `unverified` is a subscription whose grace period ended without an answer from the store. */
export type Access = Entitlement['state'] | 'unverified';

export function isPaidState(state: string): state is 'subscribed' | 'lifetime' {
  return state === 'subscribed' || state === 'lifetime';
}

function isWithinGracePeriod(entitlement: Entitlement, now: Date): boolean {
  const { lastVerifiedAt, subscriptionRenewsAt, firstUnlistedAt } = entitlement;
  const startDate = getLatestDate([lastVerifiedAt ?? 0, subscriptionRenewsAt ?? 0, firstUnlistedAt ?? 0]);
  return now <= addDays(startDate, GRACE_DAY_COUNT);
}

export function getAccess(entitlement: Entitlement, now: Date = new Date()): Access {
  return entitlement.state === 'subscribed' && !isWithinGracePeriod(entitlement, now)
    ? 'unverified'
    : entitlement.state;
}

export function isPlaybackAllowed(access: Access): boolean {
  return access !== 'expired' && access !== 'unverified';
}

export function getTrialRemainingSeconds({ trialUsedSec }: Entitlement): number {
  return TRIAL_SECONDS - trialUsedSec;
}

export function createUnpaidEntitlement(usedSeconds: number): Entitlement {
  const trialUsedSec = Math.min(usedSeconds, TRIAL_SECONDS);
  return { ...NEW_ENTITLEMENT, trialUsedSec, state: trialUsedSec < TRIAL_SECONDS ? 'trial' : 'expired' };
}

/** Returns `current` updated with the store's report. */
export function applyStoreEntitlement(current: Entitlement, report: StoreEntitlement, now: Date): Entitlement {
  const { trialUsedSec } = current;
  if (isPaidState(report.state)) {
    return {
      trialUsedSec,
      state: report.state,
      subscriptionRenewsAt: report.renewsAt,
      lastVerifiedAt: now.toISOString(),
      firstUnlistedAt: null,
    };
  }
  // A store with a cleared cache also lists no purchase, so only a refund ends access before the grace period does.
  if (!isPaidState(current.state) || report.state === 'revoked') return createUnpaidEntitlement(trialUsedSec);
  // Lifetime does not lapse, so time without a launch must not use up its grace period.
  if (current.state === 'lifetime' && current.firstUnlistedAt === null) {
    return { ...current, firstUnlistedAt: now.toISOString() };
  }
  return isWithinGracePeriod(current, now) ? current : createUnpaidEntitlement(trialUsedSec);
}
