import type { FilePath, FileStore } from "../../src/types/media";

const CACHE_NAME = "dev-files";

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export class FakeFileStore implements FileStore {
  private readonly objectUrls = new Map<FilePath, string>();

  async findUri(path: FilePath): Promise<string | null> {
    const blob = await this.findBlob(path);
    return (
      blob && (this.objectUrls.get(path) ?? this.createObjectUrl(path, blob))
    );
  }

  async listFileNames(directoryPath: FilePath): Promise<string[]> {
    const cache = await caches.open(CACHE_NAME);
    const prefix = `/${directoryPath}/`;
    return (await cache.keys())
      .map(({ url }) => new URL(url).pathname)
      .filter((pathname) => pathname.startsWith(prefix))
      .map((pathname) => pathname.slice(prefix.length));
  }

  async readBase64(path: FilePath): Promise<string> {
    const blob = await this.findBlob(path);
    if (!blob) throw new Error(`path=${path} does not exist`);
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return btoa(
      Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""),
    );
  }

  writeBytes(path: FilePath, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    return this.writeBlob(path, new Blob([bytes]));
  }

  async copyFile(sourceUri: string, path: FilePath): Promise<string> {
    return this.writeBlob(path, await this.createFormPart(sourceUri));
  }

  async deleteFile(path: FilePath): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${path}`);
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
  }

  async deleteDirectory(directoryPath: FilePath): Promise<void> {
    for (const name of await this.listFileNames(directoryPath)) {
      await this.deleteFile(`${directoryPath}/${name}`);
    }
  }

  async createFormPart(uri: string): Promise<Blob> {
    return (await fetch(uri)).blob();
  }

  private async findBlob(path: FilePath): Promise<Blob | null> {
    const cache = await caches.open(CACHE_NAME);
    return (await cache.match(`/${path}`))?.blob() ?? null;
  }

  private async writeBlob(path: FilePath, blob: Blob): Promise<string> {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${path}`, new Response(blob));
    return this.createObjectUrl(path, blob);
  }

  private createObjectUrl(path: FilePath, blob: Blob): string {
    const url = URL.createObjectURL(blob);
    this.objectUrls.set(path, url);
    return url;
  }
}
