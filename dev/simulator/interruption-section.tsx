import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import type { OutputStopReason } from '@/services/engine/audio-host';
import { ChipRow } from './chip-row';
import type { SimulatorSectionProps } from './simulated-device';

const STOP_OPTIONS: { reason: OutputStopReason; label: string }[] = [
  { reason: 'focusLost', label: 'Focus loss' },
  { reason: 'streamFailed', label: 'Stream failure' },
  { reason: 'synthesizerTrapped', label: 'Trap' },
  { reason: 'configurationChanged', label: 'Configuration change' },
  { reason: 'mediaServicesReset', label: 'Media services reset' },
];

export function InterruptionSection({ device: { audioHost } }: SimulatorSectionProps): ReactNode {
  const { isInCall, isIntended } = useStore(audioHost.device);

  return (
    <Section label="Interruptions">
      <SwitchRow
        label="Phone call"
        value={isInCall}
        onChange={(isOn) => (isOn ? audioHost.beginInterruption() : audioHost.endInterruption(true))}
      />
      <ChipRow>
        {isInCall && <Chip label="End without resuming" onPress={() => audioHost.endInterruption(false)} />}
        {STOP_OPTIONS.map(({ reason, label }) => (
          <Chip key={reason} label={label} disabled={!isIntended} onPress={() => audioHost.stopWithReason(reason)} />
        ))}
      </ChipRow>
    </Section>
  );
}
