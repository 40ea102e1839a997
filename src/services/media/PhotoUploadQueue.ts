import { Mutex } from "async-mutex";

import { PHOTO_RESIZE_OPTIONS } from "../../domain/imageLimits";
import { getPhotoKey } from "../../domain/storageKeys";
import type { Adapters, Unsubscribe } from "../../types/adapters";
import type { ErrorCode, Schemas } from "../../types/api";
import { hasFailureCode } from "../../types/HttpRequestError";
import type { HttpClient } from "../api/httpClient";
import { uploadImage } from "../api/mediaApi";
import type { Database } from "../database/schema";
import type { LocalReplica } from "../sync/LocalReplica";
import type { Author } from "../sync/replay/recordFields";
import { RetryingTask } from "../sync/RetryingTask";
import type { SyncEngine } from "../sync/SyncEngine";
import { getMediaPath, getUploadDirectory, getUploadPath } from "./mediaPaths";
import { chooseUploadAction } from "./uploadAction";

const MAX_RETRY_DELAY_MS = 120_000;

/** The server marks the photo as failed, and a resend would get the same response. */
const PERMANENT_ERROR_CODES: readonly ErrorCode[] = [
  "image_file_too_large",
  "image_resolution_too_high",
  "invalid_image",
];

interface Dependencies extends Author {
  adapters: Adapters;
  http: HttpClient;
  database: Database;
  replica: LocalReplica;
  syncEngine: SyncEngine;
}

/**
 * Uploads photos one at a time, separately from the mutation queue so that it never
 * delays other writes. Its only durable state is the files in the upload directory.
 */
export class PhotoUploadQueue {
  private readonly task = new RetryingTask(
    () => this.processFiles(),
    MAX_RETRY_DELAY_MS,
  );
  /** Held from a file's write until its record exists; also limits decoding to one image. */
  private readonly saveMutex = new Mutex();
  /** Photos with a final response, whose new state a pull may not have delivered yet. */
  private readonly settledPhotoIds = new Set<string>();
  private readonly cleanups: Unsubscribe[];
  private isOnline = false;
  private isStopped = false;

  constructor(private readonly dependencies: Dependencies) {
    const { adapters, replica, syncEngine } = dependencies;
    this.cleanups = [
      adapters.device.onForeground(() => this.task.schedule()),
      replica.tableChanges.addListener((tableNames) => {
        if (tableNames.includes("photos")) this.task.schedule();
      }),
      syncEngine.statusChanges.addListener(() => {
        const wasOnline = this.isOnline;
        this.isOnline = syncEngine.getStatus().connection === "online";
        if (this.isOnline && !wasOnline) this.task.schedule();
      }),
    ];
  }

  stop(): void {
    this.isStopped = true;
    this.cleanups.forEach((cleanup) => cleanup());
    this.task.stop();
  }

  /** Resolves to the photo's id once its file and its record are durable. */
  enqueuePhoto(
    sourceUri: string,
    fields: Schemas["PhotoFields"],
  ): Promise<string> {
    const { adapters, replica } = this.dependencies;
    return this.saveMutex.runExclusive(async () => {
      const recordId = adapters.device.generateUuid();
      await this.saveResizedFile(sourceUri, recordId);
      await replica.enqueueMutations({
        type: "photo.create",
        recordId,
        fields,
      });
      return recordId;
    });
  }

  /** Sends the file now, whatever the photo's state. */
  async uploadPhoto(photoId: string): Promise<void> {
    const { adapters, http, memberId } = this.dependencies;
    const uri = await adapters.fileStore.findUri(
      getUploadPath(memberId, photoId),
    );
    if (!uri) throw new Error(`photoId=${photoId} has no file on this device`);
    const file = await adapters.fileStore.createFormPart(uri);
    await uploadImage(http, { kind: "photo", photoId }, file);
  }

  private async saveResizedFile(
    sourceUri: string,
    photoId: string,
  ): Promise<void> {
    const { adapters, memberId, shopId } = this.dependencies;
    const { fileStore, images } = adapters;
    const uri = await images.resizeImage(sourceUri, PHOTO_RESIZE_OPTIONS);
    try {
      await fileStore.copyFile(uri, getUploadPath(memberId, photoId));
      // The cached copy saves downloading the photo again after its upload.
      const cachePath = getMediaPath(memberId, getPhotoKey(shopId, photoId));
      await fileStore.copyFile(uri, cachePath);
    } finally {
      await fileStore.deleteTemporaryFile(uri);
    }
  }

  /** Attempts every file before it rejects, so that one cannot block the others. */
  private async processFiles(): Promise<void> {
    const { adapters, memberId } = this.dependencies;
    const fileNames = await this.saveMutex.runExclusive(() =>
      adapters.fileStore.listFileNames(getUploadDirectory(memberId)),
    );
    const errors: unknown[] = [];
    for (const fileName of fileNames) {
      if (this.isStopped || !this.isOnline) return;
      const photoId = fileName.replace(".jpg", "");
      await this.processFile(photoId).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  private async processFile(photoId: string): Promise<void> {
    const { adapters, database, memberId } = this.dependencies;
    const action = await chooseUploadAction(
      database,
      photoId,
      adapters.device.getTimeMs(),
    );
    if (action === "delete") {
      await adapters.fileStore.deleteFile(getUploadPath(memberId, photoId));
    }
    if (action !== "upload" || this.settledPhotoIds.has(photoId)) return;
    try {
      await this.uploadPhoto(photoId);
    } catch (error) {
      if (!PERMANENT_ERROR_CODES.some((code) => hasFailureCode(error, code)))
        throw error;
    }
    this.settledPhotoIds.add(photoId);
  }
}
