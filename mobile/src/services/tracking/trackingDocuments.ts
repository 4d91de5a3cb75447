import type { KeyValueStorage } from "@/ports/storage";
import { createStoredDocument, type StoredDocument } from "@/services/storage/storedDocument";
import { INITIAL_TRACKING_STATE, trackingStateSchema } from "@unlatch/core/lock/trackingState";
import { geofenceEventSchema, locationReadingSchema } from "@unlatch/core/presence/types";
import { z } from "zod";

const inboxEntrySchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("geofence"), event: geofenceEventSchema, receivedAtMs: z.number() }),
  z.object({
    kind: z.literal("reading"),
    reading: locationReadingSchema,
    receivedAtMs: z.number(),
  }),
]);
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

/** One document, so that a single write both consumes the inbox and saves its result. */
const trackingDataSchema = z.object({
  inbox: z.array(inboxEntrySchema),
  state: trackingStateSchema,
  authorization: z.object({
    status: z.enum(["undetermined", "denied", "approved"]),
    missingPermissions: z.array(z.enum(["screenTime", "usageAccess", "overlay"])),
  }),
});
export type TrackingData = z.infer<typeof trackingDataSchema>;

export const INITIAL_TRACKING_DATA: TrackingData = {
  inbox: [],
  state: INITIAL_TRACKING_STATE,
  authorization: { status: "undetermined", missingPermissions: [] },
};

type TrackingDocuments = {
  dataDocument: StoredDocument<TrackingData>;
};

/** JSON stores NaN as null, so one such reading would make the whole document unreadable. */
export function isStorableEntry(entry: InboxEntry): boolean {
  return inboxEntrySchema.safeParse(entry).success;
}

export function createTrackingDocuments(storage: KeyValueStorage): TrackingDocuments {
  return {
    dataDocument: createStoredDocument(storage, { key: "tracking", schema: trackingDataSchema }),
  };
}
