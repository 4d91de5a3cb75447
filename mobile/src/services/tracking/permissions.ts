import type { Ports } from "@/ports/ports";
import type { ScreenTimeAuthorization } from "@/ports/screenTime";
import type { LocationAccess } from "@unlatch/core/presence/types";

export type Permissions = {
  locationAccess: LocationAccess;
  authorization: ScreenTimeAuthorization;
};

/** Reads both permissions. One that cannot be read keeps its value from `previous`. */
export async function readPermissions(ports: Ports, previous: Permissions): Promise<Permissions> {
  const [locationAccess, authorization] = await Promise.all([
    ports.location.getAccess().catch(ports.reportError),
    ports.screenTime.getAuthorization().catch(ports.reportError),
  ]);
  // iOS reports `undetermined` just after a launch, which must not lift the shield in a wake.
  const isAuthorizationReliable =
    authorization && (authorization.status !== "undetermined" || ports.lifecycle.isForeground());
  return {
    locationAccess: locationAccess ?? previous.locationAccess,
    authorization: isAuthorizationReliable ? authorization : previous.authorization,
  };
}
