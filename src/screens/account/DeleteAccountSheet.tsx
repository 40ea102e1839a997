import { ConfirmSheet } from "../../components/sheet/ConfirmSheet";
import { useSessionManager } from "../../context/SessionProvider";

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const sessionManager = useSessionManager();
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="Your name, e-mail and sign-in are erased, along with any unsent changes. Work you did for a shop stays there under “Former member”. This can’t be undone."
      confirmLabel="Delete account"
      isDestructive
      onConfirm={() => sessionManager.deleteAccount({ shopName: null })}
      onClose={onClose}
    />
  );
}
