import { useState } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppMark } from "../../components/AppMark";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { BrandGradient } from "../../components/BrandGradient";
import { ErrorBanner } from "../../components/ErrorBanner";
import { useAdapters } from "../../context/AdaptersContext";
import { useBrandTheme } from "../../context/BrandThemeProvider";
import { useSessionManager } from "../../context/SessionProvider";
import type { SignedOutState } from "../../services/SessionManager";
import { spacing } from "../../theme/tokens";
import { getErrorMessage, getFailureMessage } from "../../utils/errorMessages";
import { SignInIllustration } from "./SignInIllustration";

export function SignInScreen({ session }: { session: SignedOutState }) {
  const insets = useSafeAreaInsets();
  const { colors } = useBrandTheme();
  const { appleSignIn } = useAdapters();
  const sessionManager = useSessionManager();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleSignIn(): void {
    if (isSigningIn) return;
    setIsSigningIn(true);
    setErrorMessage(null);
    sessionManager
      .signIn()
      .catch((error) => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsSigningIn(false));
  }

  return (
    <BrandGradient glowHeight={280} glowColor="highlight" style={styles.fill}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.column,
          styles.content,
          { paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <View style={styles.brand}>
          <AppMark size={44} color="onBrand" />
          <AppText variant="title" color="onBrand" style={styles.fill}>
            Hoistbook
          </AppText>
          {isSigningIn && (
            <ActivityIndicator
              accessibilityLabel="Signing in"
              color={colors.onBrand}
            />
          )}
        </View>
        <SignInIllustration />
        <AppText
          variant="display"
          color="onBrand"
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.headline}
        >
          Job cards that keep up with the workshop.
        </AppText>
        <AppText color="onBrand" style={styles.tagline}>
          Fill them in at the hoist. The front desk sees every change as it
          happens.
        </AppText>
      </ScrollView>
      <View
        style={[styles.column, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {errorMessage ? (
          <ErrorBanner title={errorMessage} />
        ) : (
          <SignOutReason session={session} />
        )}
        <appleSignIn.Button onPress={handleSignIn} />
      </View>
    </BrandGradient>
  );
}

function SignOutReason({ session }: { session: SignedOutState }) {
  if (session.isExpired)
    return (
      <Banner
        tone="warning"
        icon="key"
        title={getFailureMessage("unauthenticated")}
      />
    );
  if (!session.deletedAccount) return null;
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title={getFailureMessage("account_deleted")}
      message={
        session.deletedAccount.needsManualAppleRevocation
          ? "To finish, remove Hoistbook under Sign in with Apple in your Apple Account settings."
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  column: {
    width: "100%",
    maxWidth: 460,
    alignSelf: "center",
    paddingHorizontal: 20,
    gap: spacing.md,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: 10 },
  headline: { maxWidth: 270 },
  tagline: { marginBottom: spacing.xl, lineHeight: 24 },
});
