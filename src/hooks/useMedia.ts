import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "../context/ServicesProvider";
import { resolveMediaUri, uploadLogo } from "../services/media/mediaService";
import { type Bound, useServiceFunction } from "./useServiceFunction";

const DOWNLOAD_RETRY_INTERVAL_MS = 5000;

/** A `refetchInterval` that repeats a failed download while its image is mounted. */
export function getDownloadRetryInterval(query: {
  state: { status: string };
}): number | false {
  return query.state.status === "error" && DOWNLOAD_RETRY_INTERVAL_MS;
}

/** The local file of `storageKey`, downloaded once and then available offline. */
export function useMediaUri(storageKey: string | null): UseQueryResult<string> {
  const services = useServices();
  return useQuery({
    queryKey: ["mediaUri", storageKey],
    queryFn: storageKey
      ? () => resolveMediaUri(services, storageKey)
      : skipToken,
    refetchInterval: getDownloadRetryInterval,
  });
}

interface LogoActions {
  uploadLogo: Bound<typeof uploadLogo>;
}

export function useLogoActions(): LogoActions {
  return { uploadLogo: useServiceFunction(uploadLogo) };
}
