import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useKeepScreenOn } from './use-keep-screen-on';
import { usePortraitLock } from './use-portrait-lock';
import { usePlaybackStore } from './use-stores';

/** While locked, the calling screen ignores rotation, the back button and the back swipe, and stays on during playback. */
export function useTouchLock(): [isLocked: boolean, setIsLocked: (isLocked: boolean) => void] {
  const navigation = useNavigation();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const [isLocked, setIsLocked] = useState(false);
  usePortraitLock(isLocked);
  useKeepScreenOn(isLocked && isPlaying);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isLocked });
    if (!isLocked) return;
    // Returning true consumes the press. A screen that opens above this one keeps its back button.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => navigation.isFocused());
    return () => subscription.remove();
  }, [navigation, isLocked]);

  return [isLocked, setIsLocked];
}
