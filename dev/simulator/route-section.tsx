import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { SliderRow } from '@/components/ui/slider-row';
import { AUDIO_ROUTES, BUILT_IN_SPEAKER, TRACKING_EARBUDS } from '../../test/fakes/audio-routes';
import type { SimulatorSectionProps } from './simulated-device';

const ROUTE_OPTIONS = AUDIO_ROUTES.map((route, index) => ({ value: index, label: route.name }));
const YAW_DEGREES_RANGE = { minimum: -180, maximum: 180 };

export function RouteSection({ device: { audioHost } }: SimulatorSectionProps): ReactNode {
  const route = useStore(audioHost.device, (state) => state.route);
  const [clockwiseYawDeg, setClockwiseYawDeg] = useState(0);

  function handleRouteChange(routeIndex: number): void {
    const nextRoute = AUDIO_ROUTES[routeIndex] ?? BUILT_IN_SPEAKER;
    if (nextRoute === BUILT_IN_SPEAKER) audioHost.disconnectDevice();
    else audioHost.changeRoute(nextRoute);
  }

  function handleYawChange(yawDeg: number): void {
    setClockwiseYawDeg(yawDeg);
    audioHost.setHeadYaw((-yawDeg * Math.PI) / 180);
  }

  return (
    <Section label="Audio route">
      <ChipGroup
        label="Audio route"
        options={ROUTE_OPTIONS}
        value={AUDIO_ROUTES.indexOf(route)}
        onChange={handleRouteChange}
      />
      {route === TRACKING_EARBUDS && (
        <SliderRow
          label="Head yaw"
          value={clockwiseYawDeg}
          valueText={`${clockwiseYawDeg}°`}
          range={YAW_DEGREES_RANGE}
          step={1}
          onChange={handleYawChange}
        />
      )}
    </Section>
  );
}
