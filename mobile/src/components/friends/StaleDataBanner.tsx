import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { commonText } from "@/i18n/common";
import { friendsText } from "@/i18n/friends";
import type { ReactNode } from "react";

type StaleDataBannerProps = {
  isOnline: boolean;
  message?: string;
  isRetrying: boolean;
  onRetry: () => void;
};

/** Offers no retry offline, because reconnecting refreshes the data. */
export function StaleDataBanner({
  isOnline,
  message = friendsText.staleHint,
  isRetrying,
  onRetry,
}: StaleDataBannerProps): ReactNode {
  return (
    <Banner
      icon="cloud-offline-outline"
      title={isOnline ? friendsText.refreshFailed : friendsText.offline}
      message={message}
      action={
        isOnline && (
          <Button
            variant="outline"
            isCompact
            label={commonText.tryAgain}
            isLoading={isRetrying}
            onPress={onRetry}
          />
        )
      }
    />
  );
}
