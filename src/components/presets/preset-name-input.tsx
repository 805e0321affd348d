import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { TextField } from '@/components/ui/text-field';
import { useFormatter } from '@/hooks/use-formatter';
import type { PresetNameField } from '@/hooks/use-preset-name-field';
import { countCharacters, MAX_PRESET_NAME_LENGTH } from '@/models/preset-name';

/** On Android, `autoFocus` runs before the sheet's window has focus, and opens no keyboard. */
const FOCUS_DELAY_MS = 250;

interface PresetNameInputProps {
  field: PresetNameField;
  onSubmit(): void;
}

export function PresetNameInput({ field, onSubmit }: PresetNameInputProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const lengthLabel = `${formatNumber(countCharacters(field.text))}/${formatNumber(MAX_PRESET_NAME_LENGTH)}`;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // `maxLength` is not used, because it counts UTF-16 units and silently cuts pasted text.
  return (
    <TextField
      ref={inputRef}
      label={t('presets.name')}
      value={field.text}
      error={field.error}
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
