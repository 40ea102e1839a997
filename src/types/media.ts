/** A path in the app's storage. The system may purge `cache/`, but never `document/`. */
export type FilePath = `${"cache" | "document"}/${string}`;

/** Writes create missing directories and replace an existing file. */
export interface FileStore {
  /** Resolves to a URI that an image can display, or null if the file is absent. */
  findUri(path: FilePath): Promise<string | null>;
  /** An absent directory has no files. */
  listFileNames(directoryPath: FilePath): Promise<string[]>;
  readBase64(path: FilePath): Promise<string>;
  /** Writes atomically, and resolves to the file's URI. */
  writeBytes(path: FilePath, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Copies atomically from any local URI, and resolves to the copy's URI. */
  copyFile(sourceUri: string, path: FilePath): Promise<string>;
  deleteFile(path: FilePath): Promise<void>;
  /**
   * Deletes a file from the camera, the picker, the resizer or the PDF renderer. Erasing a
   * shop's data does not reach those files, so their consumer must call this. It never rejects.
   */
  deleteTemporaryFile(uri: string): Promise<void>;
  deleteDirectory(directoryPath: FilePath): Promise<void>;
  /** Resolves to the value that sends the file at `uri` in a `FormData`. */
  createFormPart(uri: string): Promise<Blob>;
}

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
  byteCount?: number;
}

export interface ResizeOptions {
  /** In pixels. A smaller image is not enlarged. */
  maxEdge: number;
  format: "jpeg" | "png";
}

export interface Images {
  /** Opens the system's photo picker. Resolves to temporary copies, or to none if the user cancels. */
  pickImages(maxCount: number): Promise<LocalImage[]>;
  /** Resolves to the URI of a temporary, upright copy without EXIF data. */
  resizeImage(uri: string, options: ResizeOptions): Promise<string>;
}
