import { ConfirmSheet } from "../../components/sheet/ConfirmSheet";
import { useSessionManager } from "../../context/SessionProvider";

const DELETION_WARNING =
  "Your name, e-mail and sign-in are erased, along with any unsent changes. Work you did for a shop stays there under “Former member”. This can’t be undone.";
const SUBSCRIPTION_WARNING =
  "If you pay for Pro, you’ll be charged until you cancel it in your app store.";

interface Props {
  mayOwnSubscription?: boolean;
  onClose(): void;
}

export function DeleteAccountSheet({ mayOwnSubscription, onClose }: Props) {
  const sessionManager = useSessionManager();
  return (
    <ConfirmSheet
      title="Delete your account?"
      message={
        mayOwnSubscription
          ? `${DELETION_WARNING}\n\n${SUBSCRIPTION_WARNING}`
          : DELETION_WARNING
      }
      confirmLabel="Delete account"
      isDestructive
      onConfirm={() => sessionManager.deleteAccount({ shopName: null })}
      onClose={onClose}
    />
  );
}
