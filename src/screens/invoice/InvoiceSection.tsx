import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "../../components/AppText";

interface Props {
  title: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function InvoiceSection({ title, style, children }: Props) {
  return (
    <View style={style}>
      <AppText
        variant="captionStrong"
        color="link"
        role="heading"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 2, letterSpacing: 0.6, textTransform: "uppercase" },
});
