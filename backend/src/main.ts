import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { parseSettings } from "./common/settings";
import { createServer } from "./createServer";
import { runWithSchemaLock } from "./data/migrations";
import { createProductionServices } from "./productionServices";

const SHUTDOWN_TIMEOUT_MS = 20_000;

const listenSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

/** Finishes the requests and jobs in progress, then exits. */
async function shutDown(app: FastifyInstance): Promise<void> {
  app.log.info("Shutting down");
  setTimeout(() => {
    app.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  // A keep-alive connection that is busy now would hold the server open after its response.
  setInterval(() => app.server.closeIdleConnections(), 100);
  await app.close();
  process.exit(0);
}

async function startServer(): Promise<void> {
  const { HOST: host, PORT: port } = parseSettings(listenSchema, process.env);
  const services = createProductionServices(process.env);
  const { app } = await createServer(services);

  // pg-boss 10 does not await the query that completes a job, so it rejects here during an outage.
  process.on("unhandledRejection", (error) => app.log.error({ err: error }, "Unhandled rejection"));

  // Features create their job queues while they load, and concurrent creation can deadlock.
  await runWithSchemaLock(services.databaseUrl, () => app.ready());

  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => shutDown(app));
  await app.listen({ host, port }).catch((cause: Error) => {
    throw new Error(`Cannot listen on HOST ${host} and PORT ${port}: ${cause.message}`, { cause });
  });
}

await startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
