import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { JobStatusBadge } from "../../components/JobStatusBadge";
import { Touchable } from "../../components/Touchable";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useFormatters } from "../../context/ShopProvider";
import type { HistoryJob } from "../../services/vehicleHistoryService";
import { radii, spacing } from "../../theme/tokens";
import {
  formatCount,
  formatDuration,
  getHeadline,
  joinDetails,
} from "../../utils/formatText";

const MARKER_SIZE = 12;
const MARKER_OFFSET = 21;
const MAX_LISTED_PART_COUNT = 2;

function describeWork({
  peakPowersKw,
  partDescriptions,
  labourMinutes,
}: HistoryJob): string {
  const listedParts = partDescriptions
    .slice(0, MAX_LISTED_PART_COUNT)
    .join(", ");
  const unlistedCount = partDescriptions.length - MAX_LISTED_PART_COUNT;
  return joinDetails(
    peakPowersKw.length > 0 && formatCount(peakPowersKw.length, "dyno run"),
    unlistedCount > 0
      ? `${listedParts} and ${unlistedCount} more`
      : listedParts,
    labourMinutes > 0 && formatDuration(labourMinutes),
  );
}

function TimelineRow({ job, ownerId }: { job: HistoryJob; ownerId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDay, formatDistance } = useFormatters();
  const workDescription = describeWork(job);
  return (
    <View style={styles.row}>
      <View style={styles.marker} />
      <Touchable
        onPress={() => navigation.navigate("JobCard", { jobId: job.id })}
        style={styles.fill}
      >
        <Card style={styles.card}>
          <View style={styles.heading}>
            <AppText variant="caption" color="muted" style={styles.fill}>
              {joinDetails(
                formatDay(job.createdAt),
                job.odometer !== null && formatDistance(job.odometer),
              )}
            </AppText>
            <JobStatusBadge status={job.status} />
          </View>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {getHeadline(job.description)}
          </AppText>
          {workDescription !== "" && (
            <AppText variant="detail" color="muted">
              {workDescription}
            </AppText>
          )}
          {job.customerId !== ownerId && (
            <AppText variant="captionStrong" color="muted">
              Owner at the time: {job.customerName}
            </AppText>
          )}
        </Card>
      </Touchable>
    </View>
  );
}

export function JobTimeline({
  jobs,
  ownerId,
}: {
  jobs: readonly HistoryJob[];
  ownerId: string;
}) {
  const styles = useStyles();
  if (jobs.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title="No jobs on this vehicle"
        message="Each job it comes in for is listed here, newest first."
      />
    );
  }
  return (
    <View style={styles.timeline}>
      <View style={styles.axis} />
      {jobs.map((job) => (
        <TimelineRow key={job.id} job={job} ownerId={ownerId} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    timeline: { gap: spacing.md },
    axis: {
      position: "absolute",
      top: MARKER_OFFSET,
      bottom: 0,
      left: MARKER_SIZE / 2 - 1,
      width: 2,
      backgroundColor: colors.border,
    },
    row: { flexDirection: "row", gap: spacing.md },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginTop: MARKER_OFFSET,
      borderRadius: radii.pill,
      backgroundColor: colors.link,
    },
    fill: { flex: 1 },
    card: { paddingHorizontal: spacing.lg, paddingVertical: 14, gap: 2 },
    heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  }),
);
