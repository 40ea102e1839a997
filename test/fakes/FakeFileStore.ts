import type { FilePath, FileStore } from "../../src/types/media";

const URI_PREFIX = "file:///";

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();

  async findUri(path: FilePath): Promise<string | null> {
    return this.files.has(path) ? URI_PREFIX + path : null;
  }

  async listFileNames(directoryPath: FilePath): Promise<string[]> {
    return [...this.files.keys()]
      .filter((path) => path.startsWith(`${directoryPath}/`))
      .map((path) => path.slice(directoryPath.length + 1));
  }

  async readBase64(path: FilePath): Promise<string> {
    return Buffer.from(this.readBytes(URI_PREFIX + path)).toString("base64");
  }

  async writeBytes(
    path: FilePath,
    bytes: Uint8Array<ArrayBuffer>,
  ): Promise<string> {
    this.files.set(path, bytes);
    return URI_PREFIX + path;
  }

  async copyFile(sourceUri: string, path: FilePath): Promise<string> {
    return this.writeBytes(path, this.readBytes(sourceUri));
  }

  async deleteFile(path: FilePath): Promise<void> {
    this.files.delete(path);
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    this.files.delete(uri.slice(URI_PREFIX.length));
  }

  async deleteDirectory(directoryPath: FilePath): Promise<void> {
    for (const path of this.files.keys()) {
      if (path.startsWith(`${directoryPath}/`)) this.files.delete(path);
    }
  }

  /** The part is the file's text, which the in-memory server can read synchronously. */
  async createFormPart(uri: string): Promise<Blob> {
    return Buffer.from(this.readBytes(uri)).toString() as unknown as Blob;
  }

  private readBytes(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = this.files.get(uri.slice(URI_PREFIX.length));
    if (!bytes) throw new Error(`uri=${uri} does not exist`);
    return bytes;
  }
}
