import { useIsFocused } from 'expo-router';
import { useIsForeground } from './use-is-foreground';

/** Whether the calling screen is focused in a foreground app. Nothing may animate or poll otherwise. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
