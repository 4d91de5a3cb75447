import swagger from "@fastify/swagger";
import { errorResponseSchema } from "@unlatch/core/contract/errors";
import type { FastifyInstance, RouteOptions } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

function declareErrorResponses(route: RouteOptions): void {
  const errorResponses = { "4xx": errorResponseSchema, "5xx": errorResponseSchema };
  const response = Object.assign(errorResponses, route.schema?.response);
  route.schema = { ...route.schema, response };
}

export function declareBearerSecurity(route: RouteOptions): void {
  route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
}

/** Serves `GET /openapi.json`, which describes every route that is registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.addHook("onRoute", declareErrorResponses);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Unlatch API", version: "1.0.0" },
      components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
}
