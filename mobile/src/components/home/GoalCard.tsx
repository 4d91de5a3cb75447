import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { spacing } from "@/config/theme";
import { homeText } from "@/i18n/home";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GoalRing, type GoalRingProps } from "./GoalRing";

function getHeadline({ countedMin, provisionalMin, goalMin }: GoalRingProps): string {
  if (countedMin >= goalMin) return homeText.goalMet;
  const remainingMin = goalMin - countedMin - provisionalMin;
  return remainingMin > 0 ? homeText.formatRemaining(remainingMin) : homeText.goalMetProvisionally;
}

export function GoalCard({
  weeklyXp,
  ...ringProps
}: GoalRingProps & { weeklyXp: number }): ReactNode {
  return (
    <Card style={styles.card}>
      <GoalRing {...ringProps} />
      <View style={styles.text}>
        <AppText variant="label" tone="muted">
          {homeText.dailyGoal}
        </AppText>
        <AppText variant="heading">{getHeadline(ringProps)}</AppText>
        <AppText variant="caption" tone="muted">
          {ringProps.provisionalMin > 0
            ? homeText.provisionalHint
            : homeText.formatWeeklyXp(weeklyXp)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.section },
  text: { flex: 1, gap: spacing.xs },
});
