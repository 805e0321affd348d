import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { AppText } from './app-text';
import type { ChoiceProps } from './choice';
import { Icon } from './icon';
import { RadioPressable } from './radio-pressable';

const MAX_SINGLE_ROW_COUNT = 5;
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

/** Options as icons above their labels, in one row or, when they do not fit, in three columns. */
export function TileGroup<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { isCompact } = useWindowLayout();
  const isSingleRow = options.length <= MAX_SINGLE_ROW_COUNT && fontScale <= MAX_SINGLE_ROW_FONT_SCALE;
  // On a small phone, the longer labels need more than an equal share of the row.
  const rowTileClassName = isCompact ? 'min-w-11 shrink' : 'shrink basis-1/5';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row', isSingleRow ? 'gap-1' : 'flex-wrap gap-1.5')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <RadioPressable
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            className={clsx(
              'rounded-tile grow items-center gap-0.5 border px-0.5 py-2',
              isSingleRow ? rowTileClassName : 'basis-3/10',
              isSelected ? 'border-accent bg-accent-soft' : 'border-border',
            )}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={22} tone={tone} />}
            <AppText
              variant={isCompact && isSingleRow ? 'compact' : 'caption'}
              tone={tone}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.6}
            >
              {option.label}
            </AppText>
          </RadioPressable>
        );
      })}
    </View>
  );
}
