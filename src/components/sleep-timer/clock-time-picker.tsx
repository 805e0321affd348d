import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCurrentMinute } from '@/hooks/use-current-minute';
import { useFormatter } from '@/hooks/use-formatter';
import { getNextClockTimeMs, MINUTES_PER_DAY } from '@/models/sleep-timer';
import { TimeStepper } from './time-stepper';

interface ClockTimePickerProps {
  /** Minutes after midnight. */
  lastMinutes: number;
  onSelect(clockMinutes: number): void;
}

export function ClockTimePicker({ lastMinutes, onSelect }: ClockTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useCurrentMinute();
  const [clockMinutes, setClockMinutes] = useState(lastMinutes);
  const endsAtMs = getNextClockTimeMs(clockMinutes, nowMs);
  const time = formatter.formatClockTime(endsAtMs);
  useAnnouncement(time);

  function handleStep(offsetMinutes: number): void {
    setClockMinutes((minutes) => (minutes + offsetMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
  }

  return (
    <View className="gap-3">
      <View accessible className="py-3.5">
        <AppText variant="title" tone="accent" align="center">
          {time}
        </AppText>
        <AppText variant="description" tone="muted" align="center">
          {t('sleepTimer.timeFromNow', { duration: formatter.formatDuration((endsAtMs - nowMs) / 1000) })}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <TimeStepper stepMinutes={60} onStep={handleStep} />
        <TimeStepper stepMinutes={5} onStep={handleStep} />
      </View>
      <Button variant="primary" label={t('sleepTimer.playUntil', { time })} onPress={() => onSelect(clockMinutes)} />
    </View>
  );
}
