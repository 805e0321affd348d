import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { TextField } from '@/components/ui/text-field';
import { useFormatter } from '@/hooks/use-formatter';
import type { PresetNameField } from '@/hooks/use-preset-name-field';
import { countCharacters, MAX_PRESET_NAME_LENGTH } from '@/models/preset-name';

interface PresetNameInputProps {
  field: PresetNameField;
  onSubmit(): void;
}

export function PresetNameInput({ field, onSubmit }: PresetNameInputProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const lengthLabel = `${formatNumber(countCharacters(field.text))}/${formatNumber(MAX_PRESET_NAME_LENGTH)}`;

  // `maxLength` is not used, because it counts UTF-16 units and silently cuts pasted text.
  return (
    <TextField
      label={t('presets.name')}
      value={field.text}
      error={field.error}
      autoFocus
      selectTextOnFocus
      returnKeyType="done"
      submitBehavior="submit"
      accessory={
        <AppText aria-hidden variant="caption" tone={field.error ? 'danger' : 'muted'} className="pe-3">
          {lengthLabel}
        </AppText>
      }
      onChangeText={field.setText}
      onSubmitEditing={onSubmit}
    />
  );
}
