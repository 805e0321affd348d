import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowText } from './row-text';

interface LabeledControlProps {
  label: string;
  description?: string;
  children: ReactNode;
}

export function LabeledControl({ label, description, children }: LabeledControlProps): ReactNode {
  return (
    <View className="mb-1 gap-2.5">
      <View className="flex-row">
        <RowText label={label} description={description} />
      </View>
      {children}
    </View>
  );
}
