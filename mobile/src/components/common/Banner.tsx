import { radii, spacing, type Tone } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { getTintStyle } from "./tint";

type BannerProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
};

export function Banner({ icon, tone = "amber", title, message, action }: BannerProps): ReactNode {
  return (
    <View aria-live="polite" style={[styles.banner, getTintStyle(tone)]}>
      <View style={styles.row}>
        <Icon name={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
          {message !== undefined && <AppText variant="caption">{message}</AppText>}
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: 14, borderRadius: radii.card },
  row: { flexDirection: "row", gap: 10 },
  text: { flex: 1, gap: 2 },
});
