import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { applyOpacity, colors, radii, spacing, tones } from "@/config/theme";
import { onboardingText } from "@/i18n/onboarding";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const text = onboardingText.illustration;

const APPS = [
  { icon: "play", tone: "red", isBlocked: true },
  { icon: "heart", tone: "amber", isBlocked: true },
  { icon: "game-controller", tone: "blue", isBlocked: true },
  { icon: "tv", tone: "accent", isBlocked: true },
  { icon: "call", tone: "green", isBlocked: false },
  { icon: "map", tone: "blue", isBlocked: false },
] as const;

function PhoneOutline({ isAtHome }: { isAtHome: boolean }): ReactNode {
  const tone = isAtHome ? "accent" : "green";
  return (
    <View style={styles.column}>
      <View style={[styles.phone, { borderColor: applyOpacity(tones[tone], 0.5) }]}>
        {APPS.map((app) =>
          isAtHome && app.isBlocked ? (
            <IconTile key={app.icon} icon="lock-closed" tone="muted" />
          ) : (
            <IconTile key={app.icon} icon={app.icon} tone={app.tone} />
          ),
        )}
      </View>
      <AppText variant="captionStrong" tone={tone}>
        {isAtHome ? text.atHome : text.away}
      </AppText>
    </View>
  );
}

export function LockIllustration(): ReactNode {
  return (
    <View accessible role="img" aria-label={text.description} style={styles.row}>
      <PhoneOutline isAtHome />
      <Icon name="walk" size={28} tone="muted" />
      <PhoneOutline isAtHome={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
  column: { alignItems: "center", gap: spacing.sm },
  phone: {
    width: 118,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 2,
    backgroundColor: colors.field,
  },
});
