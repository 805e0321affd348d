import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { usePendingAction } from '@/hooks/use-pending-action';
import { usePresetActions } from '@/hooks/use-preset-actions';
import type { PresetContent } from '@/models/preset';
import { describeMix } from '@/utils/mix-labels';
import { PresetThumbnail } from './preset-thumbnail';

const THUMBNAIL_SIZE = 200;

interface ImportPreviewProps {
  content: PresetContent;
  onImported(): void;
}

export function ImportPreview({ content, onImported }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { addPreset } = usePresetActions();
  // The button stays on screen while the screen closes, where a second tap would import a duplicate.
  const [isImported, setIsImported] = useState(false);
  const [isPending, runAction] = usePendingAction(() => {
    setIsImported(true);
    onImported();
  });

  return (
    <Card>
      <View className="items-center gap-1 py-4">
        <PresetThumbnail mix={content} size={THUMBNAIL_SIZE} />
        <AppText role="heading" variant="heading" align="center" className="pt-3">
          {content.name}
        </AppText>
        <AppText variant="paragraph" tone="muted" align="center">
          {describeMix(content, t)}
        </AppText>
      </View>
      <Button
        variant="primary"
        icon="tray-arrow-down"
        label={t('presetImport.confirm')}
        isBusy={isPending}
        disabled={isImported}
        onPress={() => runAction(() => addPreset(content, 'presetImport.imported'))}
      />
    </Card>
  );
}
