import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ConfirmationProps {
  warning: string;
  confirmLabel: string;
  cancelLabel: string;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The content of a sheet that asks before a destructive action. */
export function Confirmation({
  warning,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactNode {
  useAnnouncement(warning);

  return (
    <>
      <AppText role="alert" variant="paragraph" tone="muted" className="px-1">
        {warning}
      </AppText>
      <View className="gap-2">
        <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        <Button label={cancelLabel} onPress={onCancel} />
      </View>
    </>
  );
}
