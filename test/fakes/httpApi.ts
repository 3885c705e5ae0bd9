import {
  create as createAxios,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { simulateFault, type HttpFault } from '../../dev/fakes/httpResponses';

/** The controls that every fake HTTP API has. */
export interface FakeHttpApi<Request> {
  /** An axios instance whose adapter is the fake, so that the real service runs on it. */
  client: AxiosInstance;
  /** Every request so far, failed ones included. */
  requests: Request[];
  /** Fails every request, or those for which the function returns a fault. */
  fault: HttpFault | null | ((request: Request) => HttpFault | null);
  /** Delays the responses to the requests that follow, until the returned function is called. */
  holdResponses(matchesRequest?: (request: Request) => boolean): () => void;
}

export function createFakeHttpApi<Request>(
  network: { isConnected(): boolean },
  parseRequest: (config: InternalAxiosRequestConfig) => Request,
  respond: (request: Request, config: InternalAxiosRequestConfig) => Promise<AxiosResponse>,
): FakeHttpApi<Request> {
  let waitForRelease: (request: Request) => Promise<void> | null = () => null;

  async function adapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = parseRequest(config);
    api.requests.push(request);
    await waitForRelease(request);
    if (!network.isConnected()) return simulateFault(config, 'unreachable');
    const fault = typeof api.fault === 'function' ? api.fault(request) : api.fault;
    return fault ? simulateFault(config, fault) : respond(request, config);
  }

  const api: FakeHttpApi<Request> = {
    client: createAxios({ adapter }),
    requests: [],
    fault: null,
    holdResponses(matchesRequest = () => true) {
      let releaseResponses = (): void => {};
      const release = new Promise<void>((resolve) => (releaseResponses = resolve));
      waitForRelease = (request) => (matchesRequest(request) ? release : null);
      return releaseResponses;
    },
  };
  return api;
}
