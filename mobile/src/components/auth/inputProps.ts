import type { TextInputProps } from "react-native";

// Password managers match a saved login on the "username" content type.
export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoComplete: "email",
  textContentType: "username",
  returnKeyType: "next",
  submitBehavior: "submit",
} as const satisfies TextInputProps;
