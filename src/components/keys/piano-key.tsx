import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/ui/app-text';
import { RadioPressable } from '@/components/ui/radio-pressable';
import { useTheme } from '@/providers/theme-provider';
import type { EngineActivity } from '@/services/engine/engine-activity';
import { getNoteName } from '@/utils/music-labels';
import { getKeyColors } from './key-colors';
import type { KeyLayout } from './keyboard-layout';
import { PitchLight } from './pitch-light';

interface PianoKeyProps {
  layout: KeyLayout;
  isSelected: boolean;
  activity: SharedValue<EngineActivity>;
  onPress(): void;
}

export function PianoKey({ layout, isSelected, activity, onPress }: PianoKeyProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { pitchClass, isBlack, frontEdge, frame } = layout;
  const keyColors = getKeyColors(colors, scheme, isBlack, isSelected);
  const noteName = getNoteName(pitchClass, t);
  const frontClassName = clsx('flex-1 items-center justify-end', frontEdge === 'right' && 'flex-row');

  return (
    <RadioPressable
      label={noteName}
      isSelected={isSelected}
      className={clsx(
        'rounded-tile absolute overflow-hidden',
        isBlack ? 'border-card z-10 border-2' : 'border-border border',
      )}
      style={{ ...frame, backgroundColor: keyColors.fill }}
      onPress={onPress}
    >
      <PitchLight pitchClass={pitchClass} activity={activity}>
        <View className={clsx(frontClassName, 'p-2.5')} style={{ backgroundColor: keyColors.litFill }}>
          <View className="rounded-pill size-2" style={{ backgroundColor: keyColors.label }} />
        </View>
      </PitchLight>
      <View className={clsx(frontClassName, frontEdge === 'right' ? 'pr-7' : 'pb-6')}>
        <AppText
          variant={isBlack ? 'caption' : 'body'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
          style={{ color: keyColors.label, writingDirection: 'auto' }}
        >
          {noteName}
        </AppText>
      </View>
    </RadioPressable>
  );
}
