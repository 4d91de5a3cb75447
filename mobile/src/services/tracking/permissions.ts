import type { Ports } from "@/ports/ports";
import type { ScreenTimeAuthorization } from "@/ports/screenTime";
import type { LocationAccess } from "@unlatch/core/presence/types";

export type Permissions = {
  locationAccess: LocationAccess;
  authorization: ScreenTimeAuthorization;
};

async function readAuthorization(
  { screenTime, lifecycle }: Ports,
  previous: ScreenTimeAuthorization,
): Promise<ScreenTimeAuthorization> {
  const current = await screenTime.getAuthorization();
  if (current.status !== "undetermined") return current;
  // iOS also reports `undetermined` after a refusal, and just after a background launch.
  if (previous.status === "denied" || !lifecycle.isForeground()) return previous;
  return current;
}

/** Reads both permissions. One that cannot be read keeps its value from `previous`. */
export async function readPermissions(ports: Ports, previous: Permissions): Promise<Permissions> {
  const [locationAccess, authorization] = await Promise.all([
    ports.location.getAccess().catch(ports.reportError),
    readAuthorization(ports, previous.authorization).catch(ports.reportError),
  ]);
  return {
    locationAccess: locationAccess ?? previous.locationAccess,
    authorization: authorization ?? previous.authorization,
  };
}
