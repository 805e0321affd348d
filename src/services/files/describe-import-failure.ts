import type { TFunction } from 'i18next';
import type { ImportFailure } from './read-preset-file';

export function describeImportFailure(failure: ImportFailure, t: TFunction): { message: string; detail: string } {
  if (failure.kind === 'readFailed') {
    return { message: t('presetImport.readFailed'), detail: t('presetImport.readFailedHint') };
  }
  return { message: t('presetImport.invalid'), detail: t(`presetImport.causes.${failure.kind}`, { ...failure }) };
}
