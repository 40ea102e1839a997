import { useState } from "react";

import { ListRow } from "../../../components/ListRow";
import { SectionCard, SectionMessage } from "../../../components/SectionCard";
import { Skeleton } from "../../../components/Skeleton";
import { TextButton } from "../../../components/TextButton";
import { useActivity } from "../../../hooks/useActivity";
import type { Job } from "../../../types/api";
import { ActivityRow } from "./ActivityRow";

const INITIAL_LIMIT = 5;
const LIMIT_INCREMENT = 20;

/** Lists who changed what on the job, newest first. */
export function ActivityCard({ job }: { job: Job }) {
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const { entries, hasMoreEntries, status, retryRefresh } = useActivity(
    job,
    limit,
  );
  const isEmpty = entries.length === 0;

  if (status === "loading" && isEmpty) return <Skeleton cardCount={1} />;
  return (
    <SectionCard icon="pulse" title="Activity">
      {status === "offline" && (
        <SectionMessage>
          {isEmpty
            ? "Connect to see who changed what on this job."
            : "Newer activity will appear when you reconnect."}
        </SectionMessage>
      )}
      {status === "failed" && (
        <ListRow
          title="The latest activity didn’t load."
          titleColor="muted"
          control={
            <TextButton
              label="Try again"
              accessibilityLabel="Reload activity"
              onPress={retryRefresh}
            />
          }
        />
      )}
      {status === "current" && isEmpty && (
        <SectionMessage>Changes to this job will appear here.</SectionMessage>
      )}
      {entries.map((entry) => (
        <ActivityRow key={entry.id} entry={entry} />
      ))}
      {hasMoreEntries && (
        <TextButton
          icon="chevron-down"
          label="Show earlier activity"
          onPress={() => setLimit(limit + LIMIT_INCREMENT)}
        />
      )}
    </SectionCard>
  );
}
