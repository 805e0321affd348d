import type { ReactNode } from 'react';
import { useLanguage } from '@/hooks/use-language';
import { AppText } from './app-text';

interface SectionLabelProps {
  label: string;
}

export function SectionLabel({ label }: SectionLabelProps): ReactNode {
  const { language } = useLanguage();

  // textTransform follows the device's locale, which gives a Turkish "i" the wrong capital.
  return (
    <AppText
      role="heading"
      aria-label={label}
      variant="overline"
      tone="muted"
      maxFontSizeMultiplier={1.6}
      className="px-1"
    >
      {label.toLocaleUpperCase(language)}
    </AppText>
  );
}
