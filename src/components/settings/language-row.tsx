import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RadioPressable } from '@/components/ui/radio-pressable';
import { RowText } from '@/components/ui/row-text';
import { Sheet } from '@/components/ui/sheet';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { usePrefsStore } from '@/hooks/use-stores';
import type { Prefs } from '@/models/prefs';

const LANGUAGE_CHOICES: Prefs['language'][] = ['system', ...LANGUAGES];

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = usePrefsStore((state) => state.language);
  const updatePrefs = usePrefsStore((state) => state.updatePrefs);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const names = { ...LANGUAGE_NAMES, system: t('settings.deviceLanguage') };

  function selectLanguage(language: Prefs['language']): void {
    updatePrefs({ language });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="translate"
        label={t('settings.language')}
        description={names[selectedLanguage]}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t('settings.language')} onClose={() => setIsSheetVisible(false)}>
        <View
          role="radiogroup"
          aria-label={t('settings.language')}
          className="rounded-card border-border bg-card border p-1.5"
        >
          {LANGUAGE_CHOICES.map((language) => {
            const isSelected = language === selectedLanguage;
            return (
              <RadioPressable
                key={language}
                label={names[language]}
                isSelected={isSelected}
                className={clsx(
                  'rounded-tile min-h-12 flex-row items-center gap-3 px-3',
                  isSelected && 'bg-accent-soft',
                )}
                onPress={() => selectLanguage(language)}
              >
                <RowText label={names[language]} tone={isSelected ? 'accent' : 'text'} />
                {isSelected && <Icon name="check" tone="accent" />}
              </RadioPressable>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
