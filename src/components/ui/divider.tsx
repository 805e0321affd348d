import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Divider(): ReactNode {
  return <View className="bg-border h-px" />;
}
