import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useMixStore } from '@/hooks/use-stores';
import { getPadMetrics } from '@/utils/pad/pad-metrics';
import { PadCanvas } from './pad-canvas';
import { PadInvitation } from './pad-invitation';
import { PadShortcuts } from './pad-shortcuts';

/** The canvas above its axis labels. It has the same size while empty, so the first node appears under the finger. */
export function PadSurface(): ReactNode {
  const { t } = useTranslation();
  const hasNodes = useMixStore((state) => state.mix.nodes.length > 0);
  const [size, handleLayout] = useMeasuredSize();

  return (
    <View className="flex-1">
      <View testID="pad-area" className="flex-1" onLayout={handleLayout}>
        {size && <PadCanvas metrics={getPadMetrics(size)} />}
      </View>
      <View className="h-11 flex-row items-center px-1" style={{ direction: 'ltr' }}>
        {hasNodes && (
          <>
            <View aria-hidden className="flex-1 items-start">
              <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
                {t('node.tones.darker')}
              </AppText>
            </View>
            <PadShortcuts />
            <View aria-hidden className="flex-1 items-end">
              <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
                {t('node.tones.brighter')}
              </AppText>
            </View>
          </>
        )}
      </View>
      {!hasNodes && <PadInvitation />}
    </View>
  );
}
