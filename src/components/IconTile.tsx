import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { radii } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";

export function IconTile({
  icon,
  isDestructive,
}: {
  icon: IconName;
  isDestructive?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isDestructive && styles.destructive]}>
      <Icon name={icon} size={18} color={isDestructive ? "danger" : "link"} />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tile: {
      width: 32,
      height: 32,
      borderRadius: radii.tile,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.tint,
    },
    destructive: { backgroundColor: colors.dangerBackground },
  }),
);
