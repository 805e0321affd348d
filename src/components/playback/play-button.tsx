import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '@/components/ui/app-pressable';
import { Icon } from '@/components/ui/icon';
import { usePlaybackStore } from '@/hooks/use-stores';
import { useRuntime } from '@/providers/runtime-context';

const ICON_SIZE_RATIO = 0.54;

interface PlayButtonProps {
  /** The diameter in points. */
  size?: number;
  /** Colors the icon instead of the fill. */
  isDim?: boolean;
}

export function PlayButton({ size = 52, isDim = false }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);

  return (
    <AppPressable
      aria-label={t(isPlaying ? 'common.pause' : 'common.play')}
      className={clsx(
        'rounded-pill items-center justify-center',
        isDim ? 'border-border bg-card border' : 'bg-primary',
      )}
      style={{ width: size, height: size }}
      onPress={playback.togglePlayback}
    >
      <Icon
        name={isPlaying ? 'pause' : 'play'}
        size={Math.round(size * ICON_SIZE_RATIO)}
        tone={isDim ? 'primary' : 'onPrimary'}
      />
    </AppPressable>
  );
}
