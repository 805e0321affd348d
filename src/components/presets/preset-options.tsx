import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';

interface PresetOptionsProps {
  isStarter: boolean;
  /** Opens the name form, which renames a saved preset or copies a starter. */
  onEditName(): void;
  onShare(): void;
  onDelete(): void;
}

export function PresetOptions({ isStarter, onEditName, onShare, onDelete }: PresetOptionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      {isStarter && (
        <ListRow
          icon="bookmark-plus-outline"
          label={t('presets.saveCopy')}
          description={t('presets.saveCopyHint')}
          onPress={onEditName}
        />
      )}
      {!isStarter && <ListRow icon="pencil-outline" label={t('presets.rename')} onPress={onEditName} />}
      <Divider />
      <ListRow icon="export-variant" label={t('presets.share')} onPress={onShare} />
      {!isStarter && (
        <>
          <Divider />
          <ListRow icon="trash-can-outline" label={t('common.delete')} isDestructive onPress={onDelete} />
        </>
      )}
    </Card>
  );
}
