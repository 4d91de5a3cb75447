import { blockingText } from "@/i18n/blocking";
import { UIBlurEffectStyle, updateShield } from "react-native-device-activity";
import { SHIELD_COLORS } from "../shieldColors";

function toUiColor(hexColor: string) {
  return {
    red: parseInt(hexColor.slice(1, 3), 16),
    green: parseInt(hexColor.slice(3, 5), 16),
    blue: parseInt(hexColor.slice(5, 7), 16),
  };
}

/** Stores the settings that the shield extensions read. A null value would crash UserDefaults. */
export function saveShieldAppearance(): void {
  updateShield(
    {
      backgroundBlurStyle: UIBlurEffectStyle.systemThickMaterialDark,
      backgroundColor: toUiColor(SHIELD_COLORS.backgroundColor),
      iconSystemName: "lock.fill",
      iconTint: toUiColor(SHIELD_COLORS.accentColor),
      title: blockingText.shield.title,
      titleColor: toUiColor(SHIELD_COLORS.titleColor),
      subtitle: blockingText.shield.message,
      subtitleColor: toUiColor(SHIELD_COLORS.messageColor),
      primaryButtonLabel: blockingText.shield.closeButton,
      primaryButtonLabelColor: toUiColor(SHIELD_COLORS.buttonLabelColor),
      primaryButtonBackgroundColor: toUiColor(SHIELD_COLORS.accentColor),
    },
    { primary: { behavior: "close" } },
  );
}
