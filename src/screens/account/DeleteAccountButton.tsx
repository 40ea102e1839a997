import { useState } from "react";
import { StyleSheet } from "react-native";

import { TextButton } from "../../components/TextButton";
import { DeleteAccountSheet } from "./DeleteAccountSheet";

/** Account deletion for a user who has no shop, and so no Profile. */
export function DeleteAccountButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        color="muted"
        label="Delete account"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <DeleteAccountSheet onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center" },
});
