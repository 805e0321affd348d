const EXTENSION = '.noisepreset.json';
const FALLBACK_STEM = 'Preset';
/** Characters that a file system or a URI reserves, control characters, lone surrogates and direction overrides. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%[\]{}^`\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a file name that iOS, Android, macOS and Windows accept. The exact preset name is inside the file. */
export function getPresetFileName(presetName: string): string {
  const stem = presetName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return (stem || FALLBACK_STEM) + EXTENSION;
}
