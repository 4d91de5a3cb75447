import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { Touchable } from "@/components/common/Touchable";
import { colors, radii, tones } from "@/config/theme";
import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import type { InstalledApp } from "../../../modules/app-shield/appShieldModule";

export const APP_ICON_SIZE = 40;

type InstalledAppRowProps = { app: InstalledApp; isSelected: boolean; onToggle: () => void };

export function InstalledAppRow({ app, isSelected, onToggle }: InstalledAppRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={app.label}
      aria-checked={isSelected}
      onPress={onToggle}
      style={[styles.row, isSelected && styles.selected]}
    >
      <ListRow
        title={app.label}
        leading={<Image source={{ uri: app.iconUri }} fadeDuration={0} style={styles.icon} />}
        trailing={
          <Icon
            name={isSelected ? "checkbox" : "square-outline"}
            tone={isSelected ? "accent" : "muted"}
            size={24}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.accent },
  icon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE },
});
