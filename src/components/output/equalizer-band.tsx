import { EQUALIZER_GAIN_DB_RANGE } from '@synth/ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/ui/app-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useMixStore } from '@/hooks/use-stores';
import { useRuntime } from '@/providers/runtime-context';
import { playSelectionHaptic } from '@/services/haptics';
import { getAdjustableProps } from '@/utils/adjustable-props';
import { GRAPH_HEIGHT, getGainY, POINTS_PER_DB } from './equalizer-geometry';

const HANDLE_TOUCH_HEIGHT = 56;

interface EqualizerBandProps {
  bandIndex: number;
  frequencyHz: number;
}

/** One column of the equalizer: its gain, a handle that moves in whole decibels, and its frequency. */
export function EqualizerBand({ bandIndex, frequencyHz }: EqualizerBandProps): ReactNode {
  const { t } = useTranslation();
  const { formatFrequency, formatNumber, formatSignedNumber } = useFormatter();
  const mixStore = useRuntime().stores.mix;
  const gainDb = useMixStore((state) => state.mix.eq.eqGainsDb[bandIndex] ?? 0);
  const dragStartDb = useSharedValue(0);
  const gainText = formatSignedNumber(gainDb);
  const kilohertzText = formatNumber(frequencyHz / 1000, frequencyHz % 1000 === 0 ? 0 : 1);

  function setGain(requestedDb: number): void {
    const { mix, updateEqualizer } = mixStore.getState();
    const nextDb = EQUALIZER_GAIN_DB_RANGE.clampValue(Math.round(requestedDb));
    if (nextDb === mix.eq.eqGainsDb[bandIndex]) return;
    if (nextDb === 0) playSelectionHaptic();
    updateEqualizer({
      eqGainsDb: mix.eq.eqGainsDb.map((currentDb, index) => (index === bandIndex ? nextDb : currentDb)),
    });
  }

  const { startGesture, finishGesture } = mixStore.getState();
  const gesture = usePanGesture({
    // Activating on the first movement keeps the scroll view from taking the drag.
    minDistance: 0,
    onActivate: () => {
      'worklet';
      dragStartDb.set(gainDb);
      scheduleOnRN(startGesture);
    },
    onUpdate: (event) => {
      'worklet';
      scheduleOnRN(setGain, dragStartDb.get() - event.translationY / POINTS_PER_DB);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(finishGesture);
    },
  });

  return (
    <View
      className="flex-1"
      {...getAdjustableProps(formatFrequency(frequencyHz), t('units.decibels', { value: gainText }), (direction) =>
        setGain(gainDb + direction),
      )}
    >
      <AppText
        variant="caption"
        tone="accent"
        align="center"
        maxFontSizeMultiplier={1.4}
        className="h-6"
        style={{ writingDirection: 'ltr' }}
      >
        {gainText}
      </AppText>
      <View className="items-center" style={{ height: GRAPH_HEIGHT }}>
        <View className="rounded-pill bg-border w-1 flex-1" />
        <View className="absolute right-0 left-0" style={{ top: getGainY(gainDb) - HANDLE_TOUCH_HEIGHT / 2 }}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} className="items-center justify-center" style={{ height: HANDLE_TOUCH_HEIGHT }}>
              <View className="rounded-pill border-accent bg-thumb size-5 border-2" />
            </View>
          </GestureDetector>
        </View>
      </View>
      <AppText variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1.4} className="mt-2">
        {frequencyHz < 1000 ? formatNumber(frequencyHz) : t('equalizer.kilohertzShort', { value: kilohertzText })}
      </AppText>
    </View>
  );
}
