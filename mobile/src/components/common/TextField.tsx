import { colors, MIN_TOUCH_SIZE, radii, spacing, tones, typography } from "@/config/theme";
import { commonText } from "@/i18n/common";
import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export type TextFieldProps = Omit<TextInputProps, "onFocus" | "style"> & {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hint,
  errorMessage,
  secureTextEntry,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{label}</AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={tones.muted}
          selectionColor={tones.accent}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {secureTextEntry && (
          <Touchable
            aria-label={isRevealed ? commonText.hidePassword : commonText.showPassword}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          >
            <Icon name={isRevealed ? "eye-off-outline" : "eye-outline"} tone="muted" />
          </Touchable>
        )}
      </View>
      <ErrorText message={errorMessage} />
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: tones.accent },
  invalid: { borderColor: tones.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: tones.primary,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  revealButton: { width: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
