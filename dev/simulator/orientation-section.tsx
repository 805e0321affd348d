import { type ReactNode, useEffect, useState } from 'react';
import type { ChoiceOption } from '@/components/ui/choice';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { DeviceRotation } from '@/services/orientation/orientation';
import type { SimulatorSectionProps } from './simulated-device';

const ROTATION_OPTIONS: ChoiceOption<DeviceRotation>[] = [
  { value: 'left', label: 'Left turn' },
  { value: 'portrait', label: 'Portrait' },
  { value: 'right', label: 'Right turn' },
];

export function OrientationSection({ device: { orientation } }: SimulatorSectionProps): ReactNode {
  const [rotation, setRotation] = useState<DeviceRotation>('portrait');
  useEffect(() => orientation.onRotation(setRotation), [orientation]);

  return (
    <Section label="Orientation">
      <SegmentedControl
        label="Orientation"
        options={ROTATION_OPTIONS}
        value={rotation}
        onChange={(nextRotation) => orientation.rotateDevice(nextRotation)}
      />
    </Section>
  );
}
