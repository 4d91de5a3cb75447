import { LiveBar } from "@/components/navigation/LiveBar";
import { TabButton } from "@/components/navigation/TabButton";
import { colors, spacing } from "@/config/theme";
import { useCurrentTimeMs } from "@/hooks/common/useCurrentTimeMs";
import { useTracking } from "@/hooks/lock/useTracking";
import { commonText } from "@/i18n/common";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const TABS = [
  { name: "Home", icon: "home" },
  { name: "Board", icon: "podium" },
  { name: "Profile", icon: "person" },
  { name: "Friends", icon: "people" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { liveSession } = useTracking();
  const nowMs = useCurrentTimeMs(liveSession ? 1000 : null);
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {liveSession && (
        <LiveBar
          elapsedMs={nowMs - liveSession.startMs}
          onPress={() =>
            navigation.navigate("SessionDetail", {
              sessionId: liveSession.id,
              day: liveSession.day,
            })
          }
        />
      )}
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => (
          <TabButton
            key={name}
            label={commonText.tabs[name]}
            icon={`${icon}-outline`}
            selectedIcon={icon}
            isSelected={state.routeNames[state.index] === name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.navy,
  },
  tabs: { flexDirection: "row", gap: spacing.xs },
});
