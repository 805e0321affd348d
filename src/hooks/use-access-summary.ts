import { useTranslation } from 'react-i18next';
import { type Access, getAccess, TRIAL_SECONDS } from '@/models/entitlement';
import { useFormatter } from './use-formatter';
import { useEntitlementStore } from './use-stores';

interface AccessSummary {
  access: Access;
  /** Rounded up to whole minutes. */
  remainingSeconds: number;
  /** One line: "21 h 12 min of free listening left", "Monthly plan". */
  text: string;
}

export function useAccessSummary(): AccessSummary {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const access = useEntitlementStore((state) => getAccess(state));
  const remainingSeconds = useEntitlementStore((state) => 60 * Math.ceil((TRIAL_SECONDS - state.trialUsedSec) / 60));
  const trialKey = remainingSeconds === TRIAL_SECONDS ? 'trial.unused' : 'trial.remaining';
  const text = access === 'trial' ? t(trialKey, { duration: formatDuration(remainingSeconds) }) : t(`trial.${access}`);
  return { access, remainingSeconds, text };
}
