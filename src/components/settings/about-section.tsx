import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/divider';
import { Section } from '@/components/ui/section';
import { InfoRow } from './info-row';
import { PrivacyRow } from './privacy-row';

const CREDIT_TOPICS = [
  { key: 'credits.spatial', icon: 'headphones' },
  { key: 'credits.typeface', icon: 'format-font' },
  { key: 'credits.icons', icon: 'shape-outline' },
  { key: 'credits.software', icon: 'code-tags' },
] as const;

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const credits = CREDIT_TOPICS.map(({ key, icon }) => ({ icon, title: t(`${key}.title`), body: t(`${key}.body`) }));

  return (
    <>
      <Section label={t('settings.about')}>
        <PrivacyRow />
        <Divider />
        <InfoRow
          icon="heart-outline"
          label={t('settings.credits')}
          description={t('settings.creditsHint')}
          entries={credits}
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
