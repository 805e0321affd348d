import { MAX_PRESET_FILE_BYTES, type PresetFile, type PresetFileCause, parsePresetFile } from '@/models/preset-file';
import type { Result } from '@/utils/result';
import type { Files, ReadableFile } from './files';

export type ImportFailure = PresetFileCause | { kind: 'readFailed' };
export type ImportResult = Result<PresetFile, ImportFailure>;

const READ_FAILURE: ImportResult = { ok: false, error: { kind: 'readFailed' } };

async function readPresetFile(file: ReadableFile): Promise<ImportResult> {
  if (file.sizeBytes > MAX_PRESET_FILE_BYTES) return { ok: false, error: { kind: 'tooLarge' } };
  const result = parsePresetFile(await file.readBytes());
  return result.ok ? result : { ok: false, error: result.error.cause };
}

/** Resolves to `null` when the user cancels the picker. */
export function pickPresetFile(files: Files): Promise<ImportResult | null> {
  return files
    .pickFile()
    .then((file) => file && readPresetFile(file))
    .catch(() => READ_FAILURE);
}

export function openPresetFile(files: Files, uri: string): Promise<ImportResult> {
  return files
    .openFile(uri)
    .then(readPresetFile)
    .catch(() => READ_FAILURE);
}
