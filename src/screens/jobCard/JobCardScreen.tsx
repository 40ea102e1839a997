import type { ScreenProps } from "../../types/navigation";
import { JobCardPane } from "./JobCardPane";

export function JobCardScreen({ navigation, route }: ScreenProps<"JobCard">) {
  return <JobCardPane jobId={route.params.jobId} onClose={navigation.goBack} />;
}
