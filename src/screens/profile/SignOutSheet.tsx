import { ConfirmSheet } from "../../components/sheet/ConfirmSheet";
import { useSessionManager } from "../../context/SessionProvider";
import { useRunningTimer } from "../../hooks/useTimer";
import { useUnsentSummary } from "../../hooks/useUnsentSummary";

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const sessionManager = useSessionManager();
  const unsentSummary = useUnsentSummary();
  const timer = useRunningTimer();
  const syncMessage = unsentSummary
    ? `You have ${unsentSummary} waiting to be sent. Unsent work stays on this device, and is sent when you next sign in here.`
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
