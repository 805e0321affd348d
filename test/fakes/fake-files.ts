import type { Files, ReadableFile } from '@/services/files/files';

export class FakeFiles implements Files {
  readonly sharedFiles: { fileName: string; json: string }[] = [];
  readonly textByUri = new Map<string, string>();
  /** `null` cancels the picker. */
  pickedUri: string | null = null;
  isSharingAvailable = true;
  readCount = 0;

  async shareJsonFile(fileName: string, json: string): Promise<void> {
    if (!this.isSharingAvailable) throw new Error(`Sharing file "${fileName}" failed.`);
    this.sharedFiles.push({ fileName, json });
  }

  async pickFile(): Promise<ReadableFile | null> {
    return this.pickedUri === null ? null : this.openFile(this.pickedUri);
  }

  async openFile(uri: string): Promise<ReadableFile> {
    const text = this.textByUri.get(uri);
    if (text === undefined) throw new Error(`File "${uri}" does not exist.`);
    const bytes = new TextEncoder().encode(text);
    return {
      sizeBytes: bytes.length,
      readBytes: async () => {
        this.readCount += 1;
        return bytes;
      },
    };
  }

  /** Makes the picker return a file that contains `text`. */
  setPickedText(text: string): void {
    this.pickedUri = 'file:///picked';
    this.textByUri.set(this.pickedUri, text);
  }
}
