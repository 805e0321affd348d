import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheet';
import { ActiveTimerCard } from './active-timer-card';
import { TimerForm } from './timer-form';

interface TimerSheetProps {
  isVisible: boolean;
  hasTimer: boolean;
  onClose(): void;
}

export function TimerSheet({ isVisible, hasTimer, onClose }: TimerSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet isVisible={isVisible} title={t('sleepTimer.title')} onClose={onClose}>
      {hasTimer && <ActiveTimerCard />}
      <TimerForm hasTimer={hasTimer} onStarted={onClose} />
    </Sheet>
  );
}
