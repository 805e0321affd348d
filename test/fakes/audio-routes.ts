import type { AudioRoute } from '@/services/engine/audio-host';

export const BUILT_IN_SPEAKER: AudioRoute = { kind: 'builtInSpeaker', name: 'Speaker' };
export const WIRED_HEADPHONES: AudioRoute = { kind: 'headphones', name: 'Headphones' };
/** The only route that supports head tracking. */
export const TRACKING_EARBUDS: AudioRoute = { kind: 'ambiguous', name: 'AirPods Pro' };
export const WIRELESS_SPEAKER: AudioRoute = { kind: 'externalSpeaker', name: 'Bedroom' };

export const AUDIO_ROUTES = [BUILT_IN_SPEAKER, WIRED_HEADPHONES, TRACKING_EARBUDS, WIRELESS_SPEAKER];
