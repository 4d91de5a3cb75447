import { AxiosError, type AxiosAdapter, type AxiosResponse } from "axios";
import type { FastifyInstance, InjectOptions } from "fastify";
import { describeRequest } from "../../dev/phone/network";

/** Sends axios requests to `app` without a socket. */
export function createInjectAdapter(app: FastifyInstance): AxiosAdapter {
  return async (config) => {
    const { method, path, headers, body } = describeRequest(config);
    const reply = await app.inject({ method, url: path, headers, body } as InjectOptions);
    const response: AxiosResponse = {
      config,
      status: reply.statusCode,
      statusText: reply.statusMessage,
      headers: reply.headers as AxiosResponse["headers"],
      data: reply.body,
    };
    if (config.validateStatus?.(response.status) ?? true) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
  };
}
