import './global.css';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { FONT_ASSETS } from '@/constants/fonts';
import { AppProviders } from '@/providers/app-providers';
import type { Runtime } from '@/runtime';
import { captureResult } from '@/utils/result';

const routeContext = require.context('./app', true, /\.tsx?$/);

void captureResult(SplashScreen.preventAutoHideAsync);

interface AppRootProps {
  runtime: Runtime;
}

export function AppRoot({ runtime }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRuntimeReady, setIsRuntimeReady] = useState(false);
  const isReady = isRuntimeReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.ready.then(() => setIsRuntimeReady(true));
  }, [runtime]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
