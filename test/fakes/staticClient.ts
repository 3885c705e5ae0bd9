import { create as createAxios, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

import { settleResponse } from '../../dev/fakes/httpResponses';

export interface StaticClient {
  client: AxiosInstance;
  requests: InternalAxiosRequestConfig[];
}

/** Creates an axios instance that gives every request the same response. */
export function createStaticClient(
  body: unknown,
  status = 200,
  headers: Record<string, string> = {},
): StaticClient {
  const requests: InternalAxiosRequestConfig[] = [];
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const client = createAxios({
    async adapter(config) {
      requests.push(config);
      return settleResponse(config, status, text, headers);
    },
  });
  return { client, requests };
}
