import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PurchaseOutcome } from '@/models/analytics-event';
import type { RestoreOutcome } from '@/playback/purchase-controller';
import { useToastStore } from './use-stores';

/** Returns whether `action` is running, and a function that runs it and reports an outcome that changed nothing. */
export function useStoreAction(action: () => Promise<PurchaseOutcome | RestoreOutcome>): [boolean, () => void] {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    const outcome = await action();
    setIsRunning(false);
    if (outcome === 'success' || outcome === 'pending') return;
    showToast({
      message: t(`unlock.${outcome}.title`),
      detail: t(`unlock.${outcome}.body`),
      tone: outcome === 'error' ? 'error' : 'info',
    });
  }

  return [isRunning, runAction];
}
