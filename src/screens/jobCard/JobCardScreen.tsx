import { EmptyState } from "../../components/EmptyState";
import { QueryContent } from "../../components/QueryContent";
import { Screen, ScreenContent } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { useJobDetails } from "../../hooks/useJobs";
import type { ScreenProps } from "../../types/navigation";
import { JobCard } from "./JobCard";

export function JobCardScreen({ navigation, route }: ScreenProps<"JobCard">) {
  const query = useJobDetails(route.params.jobId);
  if (query.data)
    return (
      <JobCard
        key={query.data.job.id}
        details={query.data}
        onClose={navigation.goBack}
      />
    );
  return (
    <Screen>
      <ScreenHeader>
        <HeaderBar title="Job card" onBack={navigation.goBack} />
      </ScreenHeader>
      <ScreenContent>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="trash-outline"
              title="This job is no longer here"
              message="It was deleted, or could not be saved."
              action={{ label: "Back to jobs", onPress: navigation.goBack }}
            />
          )}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}
