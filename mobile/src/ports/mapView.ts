import type { Coordinates } from "@unlatch/core/presence/types";

export type HomeMapProps = {
  center: Coordinates;
  radiusM: number;
  /** The device's position, when known. */
  position: Coordinates | null;
};
