import { useField } from "formik";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { FieldLayout } from "../../components/form/FieldLayout";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { radii, spacing } from "../../theme/tokens";
import type { Role } from "../../types/api";
import { ROLE_LABELS } from "../../utils/formatText";
import { ROLE_DESCRIPTIONS } from "../../utils/roleDescriptions";

const ROLES: Role[] = ["mechanic", "front_desk", "admin"];

/** Edits the Formik field `role`. */
export function RoleField() {
  const styles = useStyles();
  const [{ value }, , { setValue }] = useField<Role>("role");
  return (
    <FieldLayout label="Role">
      <View role="radiogroup" accessibilityLabel="Role" style={styles.options}>
        {ROLES.map((role) => (
          <Touchable
            key={role}
            role="radio"
            aria-checked={role === value}
            onPress={() => setValue(role)}
            style={[styles.option, role === value && styles.selectedOption]}
          >
            <View style={styles.titles}>
              <AppText variant="bodyMedium">{ROLE_LABELS[role]}</AppText>
              <AppText variant="caption" color="muted">
                {ROLE_DESCRIPTIONS[role]}
              </AppText>
            </View>
            <Icon
              name={role === value ? "checkmark-circle" : "ellipse-outline"}
              size={24}
              color={role === value ? "link" : "muted"}
            />
          </Touchable>
        ))}
      </View>
    </FieldLayout>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    options: { gap: spacing.sm },
    option: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      padding: spacing.md,
      borderWidth: 1,
      borderRadius: radii.field,
      borderColor: colors.border,
    },
    selectedOption: { borderColor: colors.link, backgroundColor: colors.tint },
    titles: { flex: 1 },
  }),
);
