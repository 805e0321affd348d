import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Manrope_200ExtraLight } from '@expo-google-fonts/manrope/200ExtraLight';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';

export const FONT_FAMILIES = {
  '200': 'Manrope_200ExtraLight',
  '500': 'Manrope_500Medium',
  '600': 'Manrope_600SemiBold',
  '700': 'Manrope_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const FONT_ASSETS = {
  Manrope_200ExtraLight,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  ...MaterialCommunityIcons.font,
};
