import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngineActivity } from '@/hooks/use-engine-activity';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useMixStore } from '@/hooks/use-stores';
import { createKeyLayouts } from './keyboard-layout';
import { PianoKey } from './piano-key';

/** One octave that sets the music's key and lights the sounding notes. It fills its parent. */
export function PianoKeyboard(): ReactNode {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const activity = useEngineActivity();
  const musicKey = useMixStore((state) => state.mix.music.key);
  const updateMusic = useMixStore((state) => state.updateMusic);

  return (
    <View
      testID="piano-keyboard"
      role="radiogroup"
      aria-label={t('music.key')}
      className="flex-1"
      style={{ direction: 'ltr' }}
      onLayout={handleLayout}
    >
      {size &&
        createKeyLayouts(size).map((layout) => (
          <PianoKey
            key={layout.pitchClass}
            layout={layout}
            isSelected={layout.pitchClass === musicKey}
            activity={activity}
            onPress={() => updateMusic({ key: layout.pitchClass })}
          />
        ))}
    </View>
  );
}
