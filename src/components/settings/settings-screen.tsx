import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/layout/columns';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { PlayButton } from '@/components/playback/play-button';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { UnlockRow } from '@/components/unlock/unlock-row';
import { AboutSection } from './about-section';
import { LanguageRow } from './language-row';
import { ThemeSection } from './theme-section';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('tabs.settings')} subtitle={t('settings.subtitle')} actions={<PlayButton />}>
      <Columns
        first={<ThemeSection />}
        second={
          <>
            <Section label={t('settings.general')}>
              <UnlockRow />
              <Divider />
              <LanguageRow />
              <Divider />
              <ListRow
                icon="compass-outline"
                label={t('settings.replayTour')}
                description={t('settings.replayTourHint')}
                hasChevron
                onPress={() => router.push('/tour')}
              />
            </Section>
            <AboutSection />
          </>
        }
      />
    </ScrollScreen>
  );
}
