import cors from "@fastify/cors";
import { createServer, type Server } from "@unlatch/backend/createServer";
import { createSmtpMailer } from "@unlatch/backend/features/auth/smtpMailer";
import Fastify from "fastify";
import { createAppleAuthServer } from "../apple/appleAuthServer";
import { devFriendRoutes } from "../friends/devFriendRoutes";
import { createLocalPushGateway } from "../friends/localPushGateway";
import { createDevStore } from "../store/devStore";
import { loadDevClock, type DevClock } from "./devClock";
import { devRoutes } from "./devRoutes";
import { SMS_DOMAIN, startMailbox } from "./mailbox";

const APP_SECRET = "unlatch-development-secret-not-for-production";
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

type DevServerOptions = {
  databaseUrl: string;
  /** The time zone of the demo data. */
  timezone: string;
  /** Defaults to the real time. */
  startTimeMs?: number;
  /** Keeps the stand-in store's purchases across restarts. */
  storeStateFile?: string;
};

type DevServer = Server & { clock: DevClock };

/** Builds the real backend with stand-ins and the `/dev` routes. The caller starts listening. */
export async function createDevServer(options: DevServerOptions): Promise<DevServer> {
  const clock = await loadDevClock(options.databaseUrl, options.startTimeMs);
  const mailbox = await startMailbox();
  const pushGateway = createLocalPushGateway();
  const store = await createDevStore({ clock, stateFile: options.storeStateFile });

  // The backend needs Apple's address before it has a port, so the stand-in also listens alone.
  const apple = createAppleAuthServer(clock);
  const appleListener = Fastify().register(apple.routes);
  const appleUrl = await appleListener.listen({ host: "127.0.0.1", port: 0 });

  const { app, context } = await createServer({
    databaseUrl: options.databaseUrl,
    appSecret: APP_SECRET,
    logLevel: "warn",
    clock,
    mailer: createSmtpMailer(mailbox.smtpUrl, "Unlatch <hello@unlatch.test>"),
    smsDomain: SMS_DOMAIN,
    appleAuth: apple.createClient(appleUrl),
    appStore: store.appStore,
    pushGateway,
  });
  app.addHook("onClose", async () => {
    await Promise.all([mailbox.close(), appleListener.close()]);
  });

  app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["Retry-After"],
    maxAge: 3600,
  });
  app.register(apple.routes, { prefix: "/dev/apple" });
  app.register(store.routes);
  app.register(devFriendRoutes, { context, pushGateway });
  app.register(devRoutes, { context, clock, mailbox, timezone: options.timezone });
  return { app, context, clock };
}
