import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "../context/ServicesProvider";
import {
  addLibraryPhoto,
  addPhoto,
  listPhotos,
  type PhotoSize,
  resolvePhotoUri,
  retryPhotoUpload,
} from "../services/media/photoService";
import type { Photo } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { getDownloadRetryInterval } from "./useMedia";
import { type Bound, useServiceFunction } from "./useServiceFunction";

export function usePhotos(jobId: string): UseQueryResult<Photo[]> {
  return useLocalQuery({
    queryKey: ["photos", jobId],
    tableNames: ["photos"],
    queryFn: (services) => listPhotos(services, jobId),
  });
}

/** Undefined unless `photoId` is a photo of the job that has not been deleted. */
export function usePhoto(
  jobId: string,
  photoId: string | null,
): Photo | undefined {
  return usePhotos(jobId).data?.find(({ id }) => id === photoId);
}

/** Its data is null while only another device has the file. */
export function usePhotoUri(
  photo: Photo,
  size: PhotoSize,
): UseQueryResult<string | null> {
  const services = useServices();
  return useQuery({
    queryKey: ["photoUri", photo.id, size, photo.uploadState],
    queryFn: () => resolvePhotoUri(services, photo, size),
    // Keeps the image on screen while its upload state changes.
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey.includes(photo.id) ? previousUri : undefined,
    refetchInterval: getDownloadRetryInterval,
  });
}

interface PhotoActions {
  addPhoto: Bound<typeof addPhoto>;
  addLibraryPhoto: Bound<typeof addLibraryPhoto>;
  retryPhotoUpload: Bound<typeof retryPhotoUpload>;
}

export function usePhotoActions(): PhotoActions {
  return {
    addPhoto: useServiceFunction(addPhoto),
    addLibraryPhoto: useServiceFunction(addLibraryPhoto),
    retryPhotoUpload: useServiceFunction(retryPhotoUpload),
  };
}
