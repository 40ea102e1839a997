import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { FilePath, FileStore } from "../types/media";

function splitPath(path: FilePath): [Directory, ...string[]] {
  const [root, ...segments] = path.split("/");
  return [root === "cache" ? Paths.cache : Paths.document, ...segments];
}

function getFile(path: FilePath): File {
  return new File(...splitPath(path));
}

function getDirectory(path: FilePath): Directory {
  return new Directory(...splitPath(path));
}

/** Renames a complete temporary file, so that a crash leaves no partial file at `path`. */
async function writeAtomically(
  path: FilePath,
  writeFile: (temporaryFile: File) => void | Promise<void>,
): Promise<string> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  await writeFile(temporaryFile);
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(file, { overwrite: true });
  return file.uri;
}

export const fileStore: FileStore = {
  async findUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async listFileNames(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  readBase64: (path) => getFile(path).base64(),
  writeBytes: (path, bytes) =>
    writeAtomically(path, (file) => {
      file.create();
      file.write(bytes);
    }),
  copyFile: (sourceUri, path) =>
    writeAtomically(path, (file) => new File(sourceUri).copy(file)),
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteTemporaryFile(uri) {
    try {
      new File(uri).delete();
    } catch (error) {
      // A failed cleanup must not report a saved photo or PDF as a failure.
      console.warn(`Deleting uri=${uri} failed: ${error}`);
    }
  },
  async deleteDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (directory.exists) directory.delete();
  },
  async createFormPart(uri) {
    const { name, type } = new File(uri);
    // Android detects no type for a non-ASCII `name`, and refuses a part without one.
    const contentType = type || "application/octet-stream";
    // React Native's XMLHttpRequest streams a part of this shape from disk.
    return { uri, name, type: contentType } as unknown as Blob;
  },
};
