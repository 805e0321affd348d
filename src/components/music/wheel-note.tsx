import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { PitchLight } from '@/components/keys/pitch-light';
import { AppText } from '@/components/ui/app-text';
import { RadioPressable } from '@/components/ui/radio-pressable';
import type { EngineActivity } from '@/services/engine/engine-activity';
import { getNoteName } from '@/utils/music-labels';
import { getWheelPoint, NOTE_DIAMETER, NOTE_RING_RADIUS } from './wheel-geometry';

interface WheelNoteProps {
  pitchClass: number;
  isSelected: boolean;
  activity: SharedValue<EngineActivity>;
  onPress(): void;
}

export function WheelNote({ pitchClass, isSelected, activity, onPress }: WheelNoteProps): ReactNode {
  const { t } = useTranslation();
  const { x, y } = getWheelPoint(pitchClass, NOTE_RING_RADIUS);
  const noteName = getNoteName(pitchClass, t);

  return (
    <RadioPressable
      label={noteName}
      isSelected={isSelected}
      className={clsx('rounded-pill absolute items-center justify-center', isSelected ? 'bg-primary' : 'bg-surface')}
      style={{ left: x - NOTE_DIAMETER / 2, top: y - NOTE_DIAMETER / 2, width: NOTE_DIAMETER, height: NOTE_DIAMETER }}
      onPress={onPress}
    >
      <PitchLight pitchClass={pitchClass} activity={activity}>
        <View
          className={clsx(
            'rounded-pill border-accent absolute border',
            isSelected ? '-inset-1' : 'bg-accent-soft inset-0',
          )}
        />
      </PitchLight>
      <AppText
        variant="label"
        tone={isSelected ? 'onPrimary' : 'text'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={{ writingDirection: 'auto' }}
      >
        {noteName}
      </AppText>
    </RadioPressable>
  );
}
