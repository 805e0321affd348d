import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/ui/app-pressable';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RowText } from '@/components/ui/row-text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { InstrumentControls } from './instrument-controls';

interface InstrumentCardProps {
  /** Called once after the user opens the card, when its controls are laid out. */
  onExpanded(): void;
}

/** The expander with the advanced settings. It starts open when it has a column of its own. */
export function InstrumentCard({ onExpanded }: InstrumentCardProps): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns } = useWindowLayout();
  const [isExpanded, setIsExpanded] = useState(hasTwoColumns);
  const isOpening = useRef(false);

  function handlePress(): void {
    isOpening.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  function handleControlsLayout(): void {
    if (isOpening.current) onExpanded();
    isOpening.current = false;
  }

  return (
    <Card>
      <AppPressable
        aria-label={t('music.instrument')}
        aria-expanded={isExpanded}
        accessibilityHint={t('music.instrumentHint')}
        className="min-h-11 flex-row items-center gap-3"
        onPress={handlePress}
      >
        <RowText label={t('music.instrument')} description={t('music.instrumentHint')} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} tone="muted" />
      </AppPressable>
      {isExpanded && (
        <View className="gap-3" onLayout={handleControlsLayout}>
          <InstrumentControls />
        </View>
      )}
    </Card>
  );
}
