import { deviceSystem } from '@/services/system/device-system';
import { FakeBilling } from '../../test/fakes/fake-billing';
import { FakeOrientation } from '../../test/fakes/fake-orientation';
import { FakeSystem } from '../../test/fakes/fake-system';
import { BrowserAudioHost } from '../audio/browser-audio-host';

/** The stand-ins that the simulator controls. */
export interface SimulatedDevice {
  audioHost: BrowserAudioHost;
  orientation: FakeOrientation;
  /** Supplies only the foreground state. */
  appState: FakeSystem;
  billing: FakeBilling;
}

export interface SimulatorSectionProps {
  device: SimulatedDevice;
}

export function createSimulatedDevice(): SimulatedDevice {
  const orientation = new FakeOrientation();
  // The app itself ignores rotation in a tablet-sized window.
  matchMedia('(orientation: landscape)').addEventListener('change', (event) =>
    orientation.rotateDevice(event.matches ? 'left' : 'portrait'),
  );

  const appState = new FakeSystem();
  deviceSystem.onForegroundChange((isForeground) => appState.setForeground(isForeground));

  return { audioHost: new BrowserAudioHost(), orientation, appState, billing: new FakeBilling() };
}
