import type { AppStoreSettings } from "@unlatch/backend/features/purchases/services";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { createAccountRepository } from "./accountRepository";
import { generateCertificateChain } from "./certificateChain";
import { createStoreRoutes } from "./routes";
import { createStoreSigner } from "./signer";
import { createStoreBackend } from "./storeBackend";

type DevStoreOptions = {
  clock: { getTimeMs(): number };
  /** A JSON file that keeps the purchases across restarts. */
  stateFile?: string;
};

type DevStore = {
  /** Pass it to `createServer`, so that the production verifier trusts this store's root. */
  appStore: AppStoreSettings;
  /** Register it on the backend's Fastify app. `createDevStoreClient` calls these routes. */
  routes: FastifyPluginAsyncZod;
};

/** Creates the server side of an App Store stand-in, under a newly generated certificate chain. */
export async function createDevStore({ clock, stateFile }: DevStoreOptions): Promise<DevStore> {
  const signer = createStoreSigner(await generateCertificateChain());
  const store = createStoreBackend(signer, clock);
  return {
    appStore: signer.appStore,
    routes: createStoreRoutes(store, createAccountRepository(stateFile)),
  };
}
