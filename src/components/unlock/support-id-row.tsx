import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { RowText } from '@/components/ui/row-text';
import { useEntitlementStore, useToastStore } from '@/hooks/use-stores';
import { captureResult } from '@/utils/result';

export function SupportIdRow(): ReactNode {
  const { t } = useTranslation();
  const supportId = useEntitlementStore((state) => state.supportId);
  const loadSupportId = useEntitlementStore((state) => state.loadSupportId);
  const showToast = useToastStore((state) => state.showToast);

  async function copyText(text: string): Promise<void> {
    const result = await captureResult(() => setStringAsync(text));
    showToast(
      result.ok ? { message: t('unlock.copied'), tone: 'success' } : { message: t('unlock.copyFailed'), tone: 'error' },
    );
  }

  return (
    <View className="flex-row items-center gap-2">
      <RowText label={t('unlock.supportId')} description={supportId ?? t('unlock.supportIdUnavailable')} />
      {supportId !== null && (
        <IconButton icon="content-copy" label={t('unlock.copy')} onPress={() => copyText(supportId)} />
      )}
      {supportId === null && <IconButton icon="refresh" label={t('common.retry')} onPress={loadSupportId} />}
    </View>
  );
}
