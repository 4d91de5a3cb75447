import { useAccount } from "@/context/accountContext";
import { useQuery } from "@tanstack/react-query";
import {
  DEFAULT_RADIUS_M,
  IMPRECISE_MIN_RADIUS_M,
  MIN_RADIUS_M,
} from "@unlatch/core/presence/homeZone";
import type { Coordinates, LocationReading } from "@unlatch/core/presence/types";
import { useState } from "react";
import { useTracking } from "./useTracking";

export type HomeZoneDraft = {
  /** Null until there is a saved home or a position. */
  center: Coordinates | null;
  position: LocationReading | null;
  isLocating: boolean;
  hasLocationFailed: boolean;
  radiusM: number;
  minRadiusM: number;
  setRadiusM: (radiusM: number) => void;
  moveToPosition: () => void;
  saveZone: () => Promise<void>;
};

export function useHomeZoneDraft(): HomeZoneDraft {
  const { tracking } = useAccount();
  const { homeZone, locationAccess } = useTracking();
  const [radiusM, setRadiusM] = useState(homeZone?.radiusM ?? DEFAULT_RADIUS_M);
  const [isAtPosition, setIsAtPosition] = useState(homeZone === null);
  const { permission, areServicesEnabled, isPrecise } = locationAccess;
  const canLocate = areServicesEnabled && (permission === "always" || permission === "whileUsing");
  const {
    data: position = null,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["position", isPrecise],
    queryFn: tracking.getCurrentReading,
    enabled: canLocate,
    // The draft must not move unless the user asks, and must not start from an old position.
    staleTime: Infinity,
    gcTime: 0,
  });
  const center = isAtPosition && position ? position : homeZone;
  const minRadiusM = canLocate && !isPrecise ? IMPRECISE_MIN_RADIUS_M : MIN_RADIUS_M;

  return {
    center,
    position,
    isLocating: isFetching,
    hasLocationFailed: canLocate && isAtPosition && !isFetching && position === null,
    radiusM: Math.max(radiusM, minRadiusM),
    minRadiusM,
    setRadiusM,
    moveToPosition() {
      setIsAtPosition(true);
      void refetch();
    },
    async saveZone() {
      if (center) await tracking.setHomeZone({ lat: center.lat, lng: center.lng, radiusM });
    },
  };
}
