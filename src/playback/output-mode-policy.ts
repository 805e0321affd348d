import type { OutputMode } from '@/models/output-settings';
import type { PlaybackContext } from './playback-context';

export interface OutputModeControls {
  /** A manual choice, which ends automatic switching. */
  selectOutputMode(mode: OutputMode): void;
  setAutomaticOutputMode(isAutomatic: boolean): void;
  /** Applies a preset's `headTracking`, if tracking is available and the mode is not stereo. */
  applyPresetHeadTracking(isOn: boolean): void;
}

export interface OutputModePolicy extends OutputModeControls {
  /** Applies the current route and head tracking availability, then each change. */
  followDevice(): void;
}

export function createOutputModePolicy({ stores, i18n }: PlaybackContext): OutputModePolicy {
  function getRequestedMode(): OutputMode {
    return stores.playback.getState().isHeadTrackingSuspended ? 'headTracked' : stores.output.getState().mode;
  }

  function requestMode(mode: OutputMode): void {
    const isHeadTrackingSuspended = mode === 'headTracked' && !stores.playback.getState().isHeadTrackingAvailable;
    stores.playback.setState({ isHeadTrackingSuspended });
    stores.output.getState().updateOutput({ mode: isHeadTrackingSuspended ? 'spatial' : mode });
  }

  function applyDeviceState(): void {
    const requestedMode = getRequestedMode();
    if (stores.output.getState().modeUserSet) requestMode(requestedMode);
    else if (!stores.playback.getState().isOnHeadphones) requestMode('stereo');
    else requestMode(requestedMode === 'stereo' ? 'spatial' : requestedMode);
  }

  function reportFallback(): void {
    if (!stores.playback.getState().isHeadTrackingSuspended) return;
    stores.toast.getState().showToast({
      message: i18n.t('playback.headTrackingUnavailable'),
      detail: i18n.t('playback.headTrackingFallback'),
    });
  }

  return {
    selectOutputMode(mode) {
      stores.output.getState().updateOutput({ modeUserSet: true });
      requestMode(mode);
      reportFallback();
    },

    setAutomaticOutputMode(isAutomatic) {
      stores.output.getState().updateOutput({ modeUserSet: !isAutomatic });
      if (isAutomatic) requestMode(stores.playback.getState().isOnHeadphones ? 'spatial' : 'stereo');
    },

    applyPresetHeadTracking(isOn) {
      if (!stores.playback.getState().isHeadTrackingAvailable || stores.output.getState().mode === 'stereo') return;
      requestMode(isOn ? 'headTracked' : 'spatial');
    },

    followDevice() {
      applyDeviceState();
      stores.playback.subscribe((state, previous) => {
        const hasTrackingChanged = state.isHeadTrackingAvailable !== previous.isHeadTrackingAvailable;
        if (hasTrackingChanged || state.isOnHeadphones !== previous.isOnHeadphones) applyDeviceState();
        // Removing headphones also ends tracking. The message about the stop takes precedence.
        if (hasTrackingChanged && !state.lastStop) reportFallback();
      });
    },
  };
}
