import { HeaderTitle, ScreenHeader } from "../../components/ScreenHeader";
import { TextButton } from "../../components/TextButton";
import { useFeedback } from "../../context/FeedbackProvider";
import { useSessionManager } from "../../context/SessionProvider";

/** The header of the screens for a user who has no shop. */
export function WelcomeHeader({ title }: { title: string }) {
  const sessionManager = useSessionManager();
  const { showError } = useFeedback();
  return (
    <ScreenHeader>
      <HeaderTitle overline="Welcome to Hoistbook" title={title}>
        <TextButton
          color="onBrand"
          label="Sign out"
          onPress={() => sessionManager.signOut().catch(showError)}
        />
      </HeaderTitle>
    </ScreenHeader>
  );
}
