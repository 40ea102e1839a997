import { StyleSheet, View } from "react-native";

import { useMember, useMemberColor } from "../hooks/useMembers";
import { fonts, radii } from "../theme/tokens";
import { getInitials } from "../utils/formatText";
import { AppText } from "./AppText";

export function Avatar({
  name,
  color,
  size = 28,
}: {
  name: string;
  color: string;
  size?: number;
}) {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      <AppText
        color="white"
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.4, lineHeight: size }]}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

export function MemberAvatar({
  memberId,
  size,
}: {
  memberId: string | null;
  size?: number;
}) {
  const member = useMember(memberId);
  const color = useMemberColor(memberId);
  return <Avatar name={member?.name ?? "?"} color={color} size={size} />;
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  initials: { fontFamily: fonts.bold },
});
