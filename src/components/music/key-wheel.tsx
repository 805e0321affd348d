import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngineActivity } from '@/hooks/use-engine-activity';
import { useMixStore } from '@/hooks/use-stores';
import { PITCH_CLASSES } from '@/utils/music-labels';
import { ChordDisplay } from './chord-display';
import { WHEEL_DIAMETER } from './wheel-geometry';
import { WheelNote } from './wheel-note';

/** The twelve keys in a ring around the sounding chord. Sounding notes light up. */
export function KeyWheel(): ReactNode {
  const { t } = useTranslation();
  const activity = useEngineActivity();
  const musicKey = useMixStore((state) => state.mix.music.key);
  const updateMusic = useMixStore((state) => state.updateMusic);

  return (
    <View
      role="radiogroup"
      aria-label={t('music.key')}
      className="my-1 self-center"
      style={{ width: WHEEL_DIAMETER, height: WHEEL_DIAMETER, direction: 'ltr' }}
    >
      <ChordDisplay />
      {PITCH_CLASSES.map((pitchClass) => (
        <WheelNote
          key={pitchClass}
          pitchClass={pitchClass}
          isSelected={pitchClass === musicKey}
          activity={activity}
          onPress={() => updateMusic({ key: pitchClass })}
        />
      ))}
    </View>
  );
}
