/** A file whose size is known before its bytes are read. */
export interface ReadableFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Exchanges files with other apps. Every method rejects when the system refuses. */
export interface Files {
  /** Opens the share sheet. Dismissing it is not an error. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Opens the file picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
  /** Opens a `file:` or `content:` URI that another app sent. */
  openFile(uri: string): Promise<ReadableFile>;
}
