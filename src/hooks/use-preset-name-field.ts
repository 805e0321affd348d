import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PRESET_NAME_LENGTH, parsePresetName } from '@/models/preset-name';

export interface PresetNameField {
  text: string;
  setText(text: string): void;
  error: string | undefined;
  /** Whether closing the form would lose typed text. */
  isDirty: boolean;
  /** Returns the normalized name, or shows the error and returns `null`. */
  validateName(): string | null;
}

export function usePresetNameField(initialText: string, takenNames: readonly string[]): PresetNameField {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const result = parsePresetName(text, takenNames);
  // An empty or taken name may be the prefix of a valid one, so only the length is reported during typing.
  const hasVisibleError = !result.ok && (result.error === 'nameTooLong' || text === rejectedText);

  return {
    text,
    setText,
    error: hasVisibleError ? t(`presets.nameErrors.${result.error}`, { maximum: MAX_PRESET_NAME_LENGTH }) : undefined,
    isDirty: text.trim() !== '' && text !== initialText,
    validateName() {
      if (result.ok) return result.value;
      setRejectedText(text);
      return null;
    },
  };
}
