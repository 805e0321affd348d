import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ColorSwatchProps {
  colorHex: string;
}

export function ColorSwatch({ colorHex }: ColorSwatchProps): ReactNode {
  return <View className="rounded-pill border-outline size-10 border" style={{ backgroundColor: colorHex }} />;
}
