import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { usePlaybackStore } from '@/hooks/use-stores';
import { useRuntime } from '@/providers/runtime-context';

interface PlayButtonProps {
  /** The diameter in points. */
  size?: number;
  variant?: 'primary' | 'secondary';
}

export function PlayButton({ size = 52, variant = 'primary' }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);

  return (
    <IconButton
      label={t(isPlaying ? 'common.pause' : 'common.play')}
      icon={isPlaying ? 'pause' : 'play'}
      variant={variant}
      size={size}
      onPress={playback.togglePlayback}
    />
  );
}
