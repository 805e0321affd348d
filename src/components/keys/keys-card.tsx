import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useMixStore } from '@/hooks/use-stores';
import { PianoKeyboard } from './piano-keyboard';

/** The keyboard, and a way to turn the music on while it is off. It fills its parent. */
export function KeysCard(): ReactNode {
  const { t } = useTranslation();
  const isMusicOn = useMixStore((state) => state.mix.music.on);
  const updateMusic = useMixStore((state) => state.updateMusic);

  return (
    <Card className="flex-1">
      <PianoKeyboard />
      {!isMusicOn && (
        <Notice
          icon="music-note-off-outline"
          message={t('music.status.off')}
          action={{ label: t('keys.turnOn'), onPress: () => updateMusic({ on: true }) }}
        />
      )}
    </Card>
  );
}
