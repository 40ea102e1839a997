import { usePaywall } from "../../../context/PaywallProvider";
import { QuickAddButton } from "../QuickAddButton";
import type { SectionProps } from "../sectionProps";

export function QuickPhotoButton({
  onOpenSheet,
}: Pick<SectionProps, "onOpenSheet">) {
  const { requirePro } = usePaywall();
  return (
    <QuickAddButton
      icon="camera"
      label="Photo"
      onPress={() =>
        requirePro("photos", () => onOpenSheet({ kind: "camera" }))
      }
    />
  );
}
