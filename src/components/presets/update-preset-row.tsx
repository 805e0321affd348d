import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

interface UpdatePresetRowProps {
  presetName: string;
  onPress(): void;
}

export function UpdatePresetRow({ presetName, onPress }: UpdatePresetRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <ListRow
        icon="content-save-outline"
        label={t('presets.updateNamed', { name: presetName })}
        description={t('presets.updateHint')}
        onPress={onPress}
      />
    </Card>
  );
}
