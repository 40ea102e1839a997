import { randomUUID } from "node:crypto";

import type {
  FileStore,
  Images,
  LocalImage,
  ResizeOptions,
} from "../../src/types/media";

export class FakeImages implements Images {
  /** What the user chooses in the picker. Empty means that they cancel. */
  selection: LocalImage[] = [];

  constructor(private readonly fileStore: FileStore) {}

  async pickImages(maxCount: number): Promise<LocalImage[]> {
    return this.selection.slice(0, maxCount);
  }

  /** The content of the result is the text of `uri`. */
  resizeImage(uri: string, { format }: ResizeOptions): Promise<string> {
    return this.fileStore.writeBytes(
      `cache/${randomUUID()}.${format}`,
      Uint8Array.from(Buffer.from(uri)),
    );
  }
}
