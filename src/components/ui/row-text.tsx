import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type TextTone } from './app-text';

interface RowTextProps {
  label: string;
  description?: string;
  tone?: TextTone;
}

export function RowText({ label, description, tone }: RowTextProps): ReactNode {
  return (
    <View className="flex-1 gap-0.5">
      <AppText tone={tone}>{label}</AppText>
      {description !== undefined && (
        <AppText variant="description" tone="muted">
          {description}
        </AppText>
      )}
    </View>
  );
}
