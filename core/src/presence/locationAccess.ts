import type { LocationAccess } from "./types";

export function canReadLocation({ permission, areServicesEnabled }: LocationAccess): boolean {
  return areServicesEnabled && (permission === "whileUsing" || permission === "always");
}

export function canReadInBackground(access: LocationAccess): boolean {
  return access.areServicesEnabled && access.permission === "always";
}

export function canGeofenceFire(access: LocationAccess): boolean {
  return canReadInBackground(access) && access.isPrecise;
}
