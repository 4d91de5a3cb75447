import type { Ports } from "@/ports/ports";
import { createStoredDocument, type StoredDocument } from "@/services/storage/storedDocument";
import { z } from "zod";

const activeAccountSchema = z.object({ userId: z.string(), isTokenExpired: z.boolean() });
const storedTokenSchema = z.object({ userId: z.string(), token: z.string() });

type CredentialStore = {
  /** Decides who is signed in. The token cannot: on iOS it outlives a reinstall. */
  activeAccount: StoredDocument<z.infer<typeof activeAccountSchema>>;
  storedToken: StoredDocument<z.infer<typeof storedTokenSchema>>;
};

export function createCredentialStore({ storage, secureStorage }: Ports): CredentialStore {
  return {
    activeAccount: createStoredDocument(storage, {
      key: "activeAccount",
      schema: activeAccountSchema,
    }),
    storedToken: createStoredDocument(secureStorage, { key: "token", schema: storedTokenSchema }),
  };
}
