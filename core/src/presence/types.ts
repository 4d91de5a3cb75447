export type Coordinates = { lat: number; lng: number };

export type LocationReading = Coordinates & { accuracyM: number | null; timestampMs: number };

export type GeofenceEvent = { type: "enter" | "exit"; regionId: string };

export type LocationAccess = {
  permission: "undetermined" | "denied" | "whileUsing" | "always";
  isPrecise: boolean;
  areServicesEnabled: boolean;
};
