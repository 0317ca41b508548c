export type AppendBytes = (chunk: Uint8Array) => void;

export interface Files {
  /** Reads a picked document or a bundled asset. */
  readBytes(uri: string): Promise<Uint8Array>;
  /** Writes the chunks that `produce` appends to a file, then offers it to other apps. Nothing is kept if it rejects. */
  shareStream<Result>(
    file: { name: string; mimeType: string },
    produce: (append: AppendBytes) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes the app's own copies of the files that it has shared. */
  deleteExports(): Promise<void>;
}

/** `html` must be self-contained: the renderer has neither the user's token nor the app's assets. */
export interface Printer {
  /** Also resolves if the user cancels. */
  printHtml(html: string): Promise<void>;
  sharePdf(html: string, fileName: string): Promise<void>;
}
