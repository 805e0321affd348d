import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
}

export function ChipRow({ children }: ChipRowProps): ReactNode {
  return <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>{children}</View>;
}
