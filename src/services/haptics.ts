import * as Haptics from 'expo-haptics';
import { captureResult } from '@/utils/result';

// A device without a haptic engine may reject; the interaction continues without feedback.

export function playSelectionHaptic(): void {
  void captureResult(Haptics.selectionAsync);
}

export function playImpactHaptic(): void {
  void captureResult(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft));
}
