import { useField } from "formik";
import { StyleSheet, View } from "react-native";

import { useAssignableMembers } from "../../hooks/useMembers";
import { spacing } from "../../theme/tokens";
import { abbreviateName } from "../../utils/formatText";
import { FilterPill } from "../FilterPill";
import { MemberAvatar } from "../MemberAvatar";
import { FieldLayout } from "./FieldLayout";

interface Props {
  /** The Formik field that holds the member id. */
  name: string;
  label: string;
  /** Adds a choice that sets the field to null. */
  isOptional?: boolean;
}

export function MemberField({ name, label, isOptional }: Props) {
  const members = useAssignableMembers();
  const [{ value }, , { setValue }] = useField<string | null>(name);
  return (
    <FieldLayout label={label}>
      <View role="radiogroup" accessibilityLabel={label} style={styles.choices}>
        {isOptional && (
          <FilterPill
            role="radio"
            label="Unassigned"
            isSelected={value === null}
            onPress={() => setValue(null)}
          />
        )}
        {members.map((member) => (
          <FilterPill
            key={member.id}
            role="radio"
            leading={
              <View style={styles.avatar}>
                <MemberAvatar memberId={member.id} size={26} />
              </View>
            }
            label={abbreviateName(member.name)}
            isSelected={value === member.id}
            onPress={() => setValue(member.id)}
          />
        ))}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  avatar: { marginLeft: -5 },
});
