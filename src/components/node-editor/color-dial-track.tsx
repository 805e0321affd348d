import { Fragment, type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '@/providers/theme-provider';
import { getDialPoint } from '@/utils/dial-geometry';
import type { Circle } from '@/utils/geometry';
import { NOISE_COLORS } from '@/utils/node-appearance';

const TRACK_WIDTH = 12;

interface ColorDialTrackProps {
  dial: Circle;
}

/** The dial's arc. SVG has no conic gradient, so each span between two named colors has a linear one. */
export function ColorDialTrack({ dial }: ColorDialTrackProps): ReactNode {
  const { scheme } = useTheme();
  const idPrefix = useId();

  return (
    <Svg width="100%" height="100%">
      {NOISE_COLORS.map((startStop, index) => {
        const endStop = NOISE_COLORS[index + 1];
        if (!endStop) return null;
        const start = getDialPoint(dial, startStop.color);
        const end = getDialPoint(dial, endStop.color);
        const gradientId = `${idPrefix}${startStop.name}`;
        return (
          <Fragment key={startStop.name}>
            <Defs>
              <LinearGradient
                id={gradientId}
                gradientUnits="userSpaceOnUse"
                x1={start.x}
                y1={start.y}
                x2={end.x}
                y2={end.y}
              >
                <Stop offset={0.06} stopColor={startStop[scheme]} />
                <Stop offset={0.92} stopColor={endStop[scheme]} />
              </LinearGradient>
            </Defs>
            <Path
              d={`M${start.x} ${start.y}A${dial.radius} ${dial.radius} 0 0 1 ${end.x} ${end.y}`}
              fill="none"
              stroke={`url(#${gradientId})`}
              strokeWidth={TRACK_WIDTH}
              strokeLinecap="round"
            />
          </Fragment>
        );
      })}
    </Svg>
  );
}
