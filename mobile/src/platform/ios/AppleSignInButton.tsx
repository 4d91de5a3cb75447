import { radii } from "@/config/theme";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

export function AppleSignInButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.control}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: "100%", height: 50 } });
