import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ChangeHighlight } from "../../../components/ChangeHighlight";
import { MemberAvatar } from "../../../components/MemberAvatar";
import { PendingBadge } from "../../../components/PendingBadge";
import { Touchable } from "../../../components/Touchable";
import { useCurrentMember, useFormatters } from "../../../context/ShopProvider";
import { canChangeNote } from "../../../domain/permissions";
import { useMember } from "../../../hooks/useMembers";
import { useRecentChangeLabel } from "../../../hooks/useRecentChange";
import type { WithPendingState } from "../../../services/database/expressions";
import { spacing } from "../../../theme/tokens";
import type { Note } from "../../../types/api";
import { abbreviateName } from "../../../utils/formatText";
import type { SectionProps } from "../sectionProps";

interface Props extends Omit<SectionProps, "jobId"> {
  note: WithPendingState<Note>;
}

export const NoteRow = memo(function NoteRow({
  note,
  isEditable,
  onOpenSheet,
}: Props) {
  const { formatDayAndTime } = useFormatters();
  const author = useMember(note.memberId);
  const changeLabel = useRecentChangeLabel(note.id);
  const canChange = canChangeNote(useCurrentMember(), note) && isEditable;
  const content = (
    <>
      <MemberAvatar memberId={note.memberId} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <AppText variant="captionStrong">
            {changeLabel ?? (author && abbreviateName(author.name))}
          </AppText>
          <AppText variant="caption" color="muted" style={styles.content}>
            {!changeLabel && formatDayAndTime(note.createdAt)}
          </AppText>
          <PendingBadge isPending={note.isPending} />
        </View>
        <AppText>{note.body}</AppText>
      </View>
    </>
  );
  return (
    <ChangeHighlight recordId={note.id}>
      {canChange ? (
        <Touchable
          onPress={() => onOpenSheet({ kind: "note", note })}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </ChangeHighlight>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
  byline: { flexDirection: "row", alignItems: "center", gap: 6 },
});
