import { expect, test } from 'vitest';
import { MAX_PRESET_FILE_BYTES } from '@/models/preset-file';
import { FakeFiles } from '../../../test/fakes/fake-files';
import { openPresetFile, pickPresetFile } from './read-preset-file';

test('an oversized file is refused without being read', async () => {
  const files = new FakeFiles();
  files.setPickedText(' '.repeat(MAX_PRESET_FILE_BYTES + 1));
  expect((await pickPresetFile(files)).error).toEqual({ kind: 'tooLarge' });
  expect(files.readCount).toBe(0);
});

test('a cancelled picker is not a failure', async () => {
  expect(await pickPresetFile(new FakeFiles())).toBeNull();
});

test('a missing file is a read failure', async () => {
  expect((await openPresetFile(new FakeFiles(), 'file:///missing')).error).toEqual({ kind: 'readFailed' });
});
