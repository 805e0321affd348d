import { type ReactNode, useState } from 'react';
import { AppPressable } from '@/components/ui/app-pressable';
import { Icon } from '@/components/ui/icon';
import { RowText } from '@/components/ui/row-text';
import { Sheet } from '@/components/ui/sheet';
import { ColorEditor } from './color-editor';
import { ColorSwatch } from './color-swatch';

interface ColorRowProps {
  label: string;
  colorHex: string;
  onChange(colorHex: string): void;
}

export function ColorRow({ label, colorHex, onChange }: ColorRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <AppPressable
        aria-label={label}
        className="min-h-11 flex-row items-center gap-3"
        onPress={() => setIsSheetVisible(true)}
      >
        <ColorSwatch colorHex={colorHex} />
        <RowText label={label} />
        <Icon name="chevron-right" tone="muted" />
      </AppPressable>
      <Sheet isVisible={isSheetVisible} title={label} onClose={() => setIsSheetVisible(false)}>
        <ColorEditor colorHex={colorHex} onChange={onChange} />
      </Sheet>
    </>
  );
}
