import { ConfirmSheet } from "../../components/sheet/ConfirmSheet";
import { useSessionManager } from "../../context/SessionProvider";
import { useSyncStatus } from "../../hooks/useSync";
import { useRunningTimer } from "../../hooks/useTimer";
import { formatCount } from "../../utils/formatText";

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const sessionManager = useSessionManager();
  const pendingCount = useSyncStatus("pendingCount");
  const timer = useRunningTimer();
  const syncMessage =
    pendingCount > 0
      ? `You have ${formatCount(pendingCount, "unsent change")}. Unsent work stays on this device, and is sent when you next sign in here.`
      : "All your changes have been sent.";
  const timerMessage = timer
    ? ` Your timer on ${timer.registration} will keep running.`
    : "";
  return (
    <ConfirmSheet
      title="Sign out?"
      message={syncMessage + timerMessage}
      confirmLabel="Sign out"
      isDestructive
      onConfirm={() => sessionManager.signOut()}
      onClose={onClose}
    />
  );
}
