import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/switch-row';
import { useOutputStore, usePlaybackStore } from '@/hooks/use-stores';
import { useRuntime } from '@/providers/runtime-context';

const UNAVAILABLE_REASON_KEY =
  Platform.OS === 'android' ? 'space.headTrackingUnavailableOnAndroid' : 'space.headTrackingNeedsHeadphones';

export function HeadTrackingControls(): ReactNode {
  const { t } = useTranslation();
  const { playback, stores } = useRuntime();
  const isAvailable = usePlaybackStore((state) => state.isHeadTrackingAvailable);
  const isOn = useOutputStore((state) => state.mode === 'headTracked') && isAvailable;

  function handleRecenter(): void {
    playback.recenterHead();
    stores.toast.getState().showToast({ message: t('space.recentered'), tone: 'success' });
  }

  return (
    <>
      <SwitchRow
        label={t('space.headTracking')}
        description={t(isAvailable ? 'space.headTrackingHint' : UNAVAILABLE_REASON_KEY)}
        value={isOn}
        disabled={!isAvailable}
        onChange={(value) => playback.selectOutputMode(value ? 'headTracked' : 'spatial')}
      />
      {isOn && <Button icon="crosshairs-gps" label={t('space.recenter')} onPress={handleRecenter} />}
    </>
  );
}
