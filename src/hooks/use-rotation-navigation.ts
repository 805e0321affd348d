import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import type { DeviceRotation } from '@/services/orientation/orientation';
import { closeScreen } from '@/utils/close-screen';
import { useWindowLayout } from './use-window-layout';

const LANDSCAPE_ROUTES = { left: '/visualizer', right: '/keys' } as const;

/** On a phone, opens the visualizer on a left turn and the keys on a right turn, and closes them on turning back. */
export function useRotationNavigation(): void {
  const { orientation } = useRuntime().services;
  const { isTablet } = useWindowLayout();
  const pathname = usePathname();
  const wasOpenedByRotation = useRef(false);

  const handleRotation = useEffectEvent((rotation: DeviceRotation): void => {
    const isLandscapeRoute = pathname === LANDSCAPE_ROUTES.left || pathname === LANDSCAPE_ROUTES.right;
    // A screen that a button opened stays open in every orientation.
    if (isLandscapeRoute && !wasOpenedByRotation.current) return;
    wasOpenedByRotation.current = rotation !== 'portrait';
    if (rotation === 'portrait') {
      if (isLandscapeRoute) closeScreen();
    } else if (isLandscapeRoute) {
      router.replace(LANDSCAPE_ROUTES[rotation]);
    } else {
      router.push(LANDSCAPE_ROUTES[rotation]);
    }
  });

  useEffect(() => {
    if (!isTablet) return orientation.onRotation((rotation) => handleRotation(rotation));
    handleRotation('portrait');
  }, [isTablet, orientation]);
}
