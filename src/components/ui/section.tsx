import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { SectionLabel } from './section-label';

interface SectionProps {
  label: string;
  children: ReactNode;
}

/** A card under an uppercase label. */
export function Section({ label, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <SectionLabel label={label} />
      <Card>{children}</Card>
    </View>
  );
}
