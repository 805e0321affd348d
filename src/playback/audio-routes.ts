import type { AudioRoute } from '@/services/engine/audio-host';

const SPEAKER_NAME_PATTERN =
  /speaker|sound ?bar|boom|sonos|homepod|soundlink (mini|flex|micro|revolve)|\b(car|carplay|auto|tv|echo(?! buds)|nest|srs|jbl (flip|charge|clip|go|xtreme))\b/i;

/** A Bluetooth or USB device counts as headphones unless its name suggests a speaker or a car. */
export function isHeadphoneRoute(route: AudioRoute): boolean {
  return route.kind === 'headphones' || (route.kind === 'ambiguous' && !SPEAKER_NAME_PATTERN.test(route.name));
}

export function isChangeToLoudspeaker(previousRoute: AudioRoute, route: AudioRoute): boolean {
  return route.kind === 'builtInSpeaker' && previousRoute.kind !== 'builtInSpeaker';
}
