import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { ErrorText } from "@/components/common/ErrorText";
import { LoadingState } from "@/components/common/LoadingState";
import { ProblemBanner } from "@/components/lock/ProblemBanner";
import { ZoneCard } from "@/components/zone/ZoneCard";
import { useRuntime } from "@/context/runtimeContext";
import type { HomeZoneDraft } from "@/hooks/lock/useHomeZoneDraft";
import { usePermissionFix } from "@/hooks/lock/usePermissionFix";
import { useTracking } from "@/hooks/lock/useTracking";
import { zoneText } from "@/i18n/zone";
import { listLocationProblems } from "@/utils/setupProblems";
import type { ReactNode } from "react";

/** The permission request, map and radius that onboarding and Settings share. */
export function HomeZoneEditor({ draft }: { draft: HomeZoneDraft }): ReactNode {
  const { HomeMap } = useRuntime().views;
  const { locationAccess, homeZone } = useTracking();
  const fix = usePermissionFix();
  const { center, position, radiusM } = draft;
  const centerAccuracyM = center === position ? (position?.accuracyM ?? 0) : 0;
  const isCenterCoarse = centerAccuracyM > radiusM / 2;

  return (
    <>
      {locationAccess.permission === "undetermined" && (
        <EmptyState
          icon="navigate-outline"
          title={zoneText.disclosureTitle}
          hint={zoneText.disclosure}
        />
      )}
      {listLocationProblems(locationAccess).map((problem) => (
        <ProblemBanner key={problem} problem={problem} onFix={fix.run} />
      ))}
      <ErrorText message={fix.errorMessage} />
      {center === null && draft.isLocating && <LoadingState label={zoneText.locating} />}
      {draft.hasLocationFailed && (
        <ErrorState
          title={zoneText.noFixTitle}
          message={zoneText.noFixMessage}
          onRetry={draft.moveToPosition}
        />
      )}
      {center && (
        <ZoneCard
          map={<HomeMap center={center} radiusM={radiusM} position={position} />}
          radiusM={radiusM}
          minRadiusM={draft.minRadiusM}
          warning={isCenterCoarse ? zoneText.formatCoarseFix(centerAccuracyM) : undefined}
          onRadiusChange={draft.setRadiusM}
        />
      )}
      {(homeZone !== null || isCenterCoarse) && (
        <Button
          variant="outline"
          icon="locate-outline"
          label={zoneText.moveHome}
          isLoading={draft.isLocating}
          onPress={draft.moveToPosition}
        />
      )}
    </>
  );
}
