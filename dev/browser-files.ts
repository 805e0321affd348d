import type { Files, ReadableFile } from '@/services/files/files';

function createReadableFile(blob: Blob): ReadableFile {
  return { sizeBytes: blob.size, readBytes: async () => new Uint8Array(await blob.arrayBuffer()) };
}

/** Stands in for the share sheet with a download, for the picker with a file input, and for a sent file with a blob URL. */
export const browserFiles: Files = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('change', () => resolve(input.files?.[0] ? createReadableFile(input.files[0]) : null));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },

  async openFile(uri) {
    if (!uri.startsWith('blob:')) throw new Error(`A browser can open only blob: URIs; received "${uri}".`);
    return createReadableFile(await (await fetch(uri)).blob());
  },
};
