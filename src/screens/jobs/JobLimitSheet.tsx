import { AppText } from "../../components/AppText";
import { FooterButton } from "../../components/FooterButton";
import { Sheet } from "../../components/sheet/Sheet";
import { FREE_JOB_LIMIT } from "../../domain/planLimits";

export function JobLimitSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet
      title={`All ${FREE_JOB_LIMIT} free job slots are in use`}
      onClose={onClose}
      footer={<FooterButton label="OK" onPress={onClose} />}
    >
      <AppText color="muted">
        The free plan holds {FREE_JOB_LIMIT} open or complete jobs at a time.
        Invoice or delete one to start another.
      </AppText>
    </Sheet>
  );
}
