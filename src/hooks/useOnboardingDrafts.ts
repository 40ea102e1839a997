import { useEffect, useState } from "react";

import { useAdapters } from "../context/AdaptersContext";
import type { DraftStore } from "../services/DraftStore";
import { loadOnboardingDrafts } from "../services/onboardingDraftService";

/** Returns the drafts of a user who has no shop, or null while they load. */
export function useOnboardingDrafts(userId: string): DraftStore | null {
  const adapters = useAdapters();
  const [drafts, setDrafts] = useState<DraftStore | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    loadOnboardingDrafts(adapters, userId).then(setDrafts, setError);
  }, [adapters, userId]);

  if (error) throw error;
  return drafts;
}
