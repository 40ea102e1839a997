import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { NoSelectionPane } from "../../components/NoSelectionPane";
import { SplitView } from "../../components/SplitView";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { JobCardPane } from "../jobCard/JobCardPane";
import { JobListPane } from "./JobListPane";

export function JobsScreen() {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [selectedJobId, setSelectedJobId] = useState<string | null>(null);

  const openJob = useCallback(
    (jobId: string) => {
      if (isWide) setSelectedJobId(jobId);
      else navigation.navigate("JobCard", { jobId });
    },
    [isWide, navigation],
  );
  const closeJob = useCallback(() => setSelectedJobId(null), []);

  return (
    <SplitView
      list={
        <JobListPane
          selectedJobId={isWide ? selectedJobId : null}
          onOpenJob={openJob}
        />
      }
      detail={
        selectedJobId ? (
          <JobCardPane jobId={selectedJobId} isEmbedded onClose={closeJob} />
        ) : (
          <NoSelectionPane
            icon="clipboard-outline"
            title="Choose a job"
            message="Its card opens here and updates live."
          />
        )
      }
    />
  );
}
