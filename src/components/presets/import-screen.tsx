import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { useIncomingPresetFile } from '@/hooks/use-incoming-preset-file';
import { usePrefsStore } from '@/hooks/use-stores';
import { describeImportFailure } from '@/services/files/describe-import-failure';
import { ImportPreview } from './import-preview';

/**
 * Shows a file that another app sent. The user confirms the import, because Android sends the same file again when
 * it restores the app from the recent apps list.
 */
export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { uri = '' } = useLocalSearchParams<{ uri?: string }>();
  const isTourDone = usePrefsStore((state) => state.tourDone);
  const result = useIncomingPresetFile(uri);
  const failure = result?.ok === false && describeImportFailure(result.error, t);

  function dismissScreen(): void {
    router.dismissTo(isTourDone ? '/presets' : '/tour');
  }

  return (
    <ScrollScreen
      title={t('presetImport.title')}
      actions={<IconButton label={t('common.close')} icon="close" onPress={dismissScreen} />}
    >
      <View className="max-w-form w-full self-center">
        {result === null && <EmptyState icon="file-music-outline" title={t('presetImport.reading')} />}
        {result?.ok && <ImportPreview content={result.value} onImported={dismissScreen} />}
        {failure && (
          <Card>
            <EmptyState icon="file-alert-outline" title={failure.message} description={failure.detail} />
            <Button label={t('common.done')} onPress={dismissScreen} />
          </Card>
        )}
      </View>
    </ScrollScreen>
  );
}
