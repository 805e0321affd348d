import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { usePlayerMessage } from '@/hooks/use-player-message';

export function PlayerMessage(): ReactNode {
  const { message, detail } = usePlayerMessage();

  return (
    <View className="min-h-12 gap-1">
      <AppText variant="heading" tone="muted" align="center" numberOfLines={2}>
        {message}
      </AppText>
      {detail !== undefined && (
        <AppText variant="description" tone="muted" align="center">
          {detail}
        </AppText>
      )}
    </View>
  );
}
