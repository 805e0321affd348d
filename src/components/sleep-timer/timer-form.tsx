import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SliderRow } from '@/components/ui/slider-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useMixStore, usePlaybackStore } from '@/hooks/use-stores';
import { isMixEmpty } from '@/models/mix';
import { FADE_MINUTES_RANGE, TIMER_KINDS, type TimerChoice } from '@/models/sleep-timer';
import { useRuntime } from '@/providers/runtime-context';
import { ClockTimePicker } from './clock-time-picker';
import { DurationGrid } from './duration-grid';

interface TimerFormProps {
  hasTimer: boolean;
  onStarted(): void;
}

export function TimerForm({ hasTimer, onStarted }: TimerFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { playback } = useRuntime();
  const choice = usePlaybackStore((state) => state.timerChoice);
  const hasSound = useMixStore((state) => !isMixEmpty(state.mix));
  const [kind, setKind] = useState(choice.kind);

  function startTimer(changes: Partial<TimerChoice>): void {
    playback.startSleepTimer({ kind, ...changes });
    if (hasSound) void playback.startPlayback();
    onStarted();
  }

  return (
    <>
      <Card>
        <SegmentedControl
          label={t('sleepTimer.kind')}
          options={TIMER_KINDS.map((value) => ({ value, label: t(`sleepTimer.kinds.${value}`) }))}
          value={kind}
          onChange={(nextKind) => setKind(nextKind)}
        />
        {kind === 'duration' && (
          <DurationGrid
            activeMinutes={hasTimer && choice.kind === 'duration' ? choice.durationMinutes : null}
            onSelect={(durationMinutes) => startTimer({ durationMinutes })}
          />
        )}
        {kind === 'clockTime' && (
          <ClockTimePicker
            lastMinutes={choice.clockMinutes}
            onSelect={(clockMinutes) => startTimer({ clockMinutes })}
          />
        )}
      </Card>
      <Card>
        <SliderRow
          label={t('sleepTimer.fade')}
          description={t('sleepTimer.fadeHint')}
          value={choice.fadeMinutes}
          valueText={formatter.formatDuration(choice.fadeMinutes * 60)}
          range={FADE_MINUTES_RANGE}
          step={1}
          onChange={playback.setSleepTimerFade}
        />
      </Card>
    </>
  );
}
