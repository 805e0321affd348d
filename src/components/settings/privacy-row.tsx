import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from './info-row';

const TOPICS = [
  { key: 'privacy.sound', icon: 'cellphone-sound' },
  { key: 'privacy.microphone', icon: 'microphone-off' },
  { key: 'privacy.purchases', icon: 'storefront-outline' },
  { key: 'privacy.usage', icon: 'incognito' },
] as const;

export function PrivacyRow(): ReactNode {
  const { t } = useTranslation();
  const entries = TOPICS.map(({ key, icon }) => ({ icon, title: t(`${key}.title`), body: t(`${key}.body`) }));

  return (
    <InfoRow
      icon="shield-check-outline"
      label={t('settings.privacy')}
      description={t('settings.privacyHint')}
      entries={entries}
    />
  );
}
