import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '@/components/ui/app-pressable';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RowText } from '@/components/ui/row-text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { InstrumentControls } from './instrument-controls';

/** The expander with the advanced settings. It starts open when it has a column of its own. */
export function InstrumentCard(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns } = useWindowLayout();
  const [isExpanded, setIsExpanded] = useState(hasTwoColumns);

  return (
    <Card>
      <AppPressable
        aria-label={t('music.instrument')}
        aria-expanded={isExpanded}
        accessibilityHint={t('music.instrumentHint')}
        className="min-h-11 flex-row items-center gap-3"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowText label={t('music.instrument')} description={t('music.instrumentHint')} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} tone="muted" />
      </AppPressable>
      {isExpanded && <InstrumentControls />}
    </Card>
  );
}
