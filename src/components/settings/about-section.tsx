import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/divider';
import { Section } from '@/components/ui/section';
import { type InfoEntry, InfoRow } from './info-row';

const PRIVACY_TOPICS = [
  { key: 'privacy.sound', icon: 'cellphone-sound' },
  { key: 'privacy.microphone', icon: 'microphone-off' },
  { key: 'privacy.purchases', icon: 'storefront-outline' },
  { key: 'privacy.usage', icon: 'incognito' },
] as const;

const CREDIT_TOPICS = [
  { key: 'credits.spatial', icon: 'headphones' },
  { key: 'credits.typeface', icon: 'format-font' },
  { key: 'credits.icons', icon: 'shape-outline' },
  { key: 'credits.software', icon: 'code-tags' },
] as const;

type Topic = (typeof PRIVACY_TOPICS)[number] | (typeof CREDIT_TOPICS)[number];

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const translateTopic = ({ key, icon }: Topic): InfoEntry => ({
    icon,
    title: t(`${key}.title`),
    body: t(`${key}.body`),
  });

  return (
    <>
      <Section label={t('settings.about')}>
        <InfoRow
          icon="shield-check-outline"
          label={t('settings.privacy')}
          description={t('settings.privacyHint')}
          entries={PRIVACY_TOPICS.map(translateTopic)}
        />
        <Divider />
        <InfoRow
          icon="heart-outline"
          label={t('settings.credits')}
          description={t('settings.creditsHint')}
          entries={CREDIT_TOPICS.map(translateTopic)}
        />
        <Divider />
        <AppText variant="description" tone="muted">
          {t('settings.medicalNotice')}
        </AppText>
        <AppText variant="description" tone="muted">
          {t('settings.volumeNotice')}
        </AppText>
      </Section>
      <AppText variant="caption" tone="muted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </>
  );
}
