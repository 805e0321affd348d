import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/providers/runtime-context';
import type { Toast } from '@/stores/toast-store';
import { captureResult, type Result } from '@/utils/result';
import type { SpectrumSource } from './use-live-spectrum';
import { usePrefsStore } from './use-stores';

/** Requests the microphone while Room is selected. A denial or a failure selects the engine again, with a notice. */
export function useVisualizerSource(): Required<SpectrumSource> {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { permissions } = services;
  const isRoomSelected = usePrefsStore((state) => state.micVisualizer);
  const [isGranted, setIsGranted] = useState(false);

  function selectEngineSource(toast: Toast): void {
    stores.prefs.getState().updatePrefs({ micVisualizer: false });
    stores.toast.getState().showToast({ ...toast, detail: t('visualizer.fallback') });
  }

  function handleMicrophoneError(): void {
    selectEngineSource({ message: t('visualizer.microphoneFailed'), tone: 'error' });
  }

  const handlePermission = useEffectEvent((result: Result<boolean>): void => {
    if (!result.ok) handleMicrophoneError();
    else if (result.value) setIsGranted(true);
    else {
      const action = { label: t('visualizer.openSettings'), onPress: (): void => permissions.openSettings() };
      selectEngineSource({ message: t('visualizer.microphoneDenied'), action });
    }
  });

  useEffect(() => {
    if (!isRoomSelected) return;
    void captureResult(() => permissions.requestMicrophone()).then((result) => handlePermission(result));
  }, [isRoomSelected, permissions]);

  return { usesMicrophone: isRoomSelected && isGranted, onMicrophoneError: handleMicrophoneError };
}
