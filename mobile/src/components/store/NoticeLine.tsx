import { AppText } from "@/components/common/AppText";
import { Icon, type IconName } from "@/components/common/Icon";
import { spacing, type Tone } from "@/config/theme";
import type { StoreNotice } from "@/hooks/store/storeView";
import { storeText } from "@/i18n/store";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

type Appearance = { icon: IconName; tone: Tone };

const SUCCESS: Appearance = { icon: "checkmark-circle", tone: "green" };
const WAITING: Appearance = { icon: "time-outline", tone: "blue" };
const INFORMATION: Appearance = { icon: "information-circle-outline", tone: "primary" };
const FAILURE: Appearance = { icon: "alert-circle-outline", tone: "red" };

const APPEARANCES: Record<StoreNotice["status"], Appearance> = {
  purchased: SUCCESS,
  restored: SUCCESS,
  pending: WAITING,
  unconfirmed: WAITING,
  nothingToRestore: INFORMATION,
  revoked: INFORMATION,
  ownedByOtherAccount: INFORMATION,
  rejected: FAILURE,
  buyFailed: FAILURE,
  restoreFailed: FAILURE,
  storeUnavailable: { icon: "cloud-offline-outline", tone: "amber" },
};

export function NoticeLine({ notice }: { notice: StoreNotice }): ReactNode {
  const { icon, tone } = APPEARANCES[notice.status];
  const text = storeText.notices[notice.status];
  const message = "message" in text ? text.message : text.formatMessage(notice.productIds);
  const announcement = `${text.title}. ${message}`;

  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View role="status" style={styles.row}>
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={tone}>
          {text.title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingBottom: spacing.xs },
  text: { flex: 1 },
});
