import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export type HttpFault = 'unreachable' | 'timeout' | 'rate-limited' | 'server-error' | 'login-page';

/** Returns a response, or throws for an error status, as an axios adapter does. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
  headers: Record<string, string> = {},
): AxiosResponse {
  const response = { config, status, statusText: '', data, headers };
  if (status < 400) return response;
  throw new AxiosError(
    `Request failed with status code ${status}`,
    undefined,
    config,
    null,
    response,
  );
}

/** Answers a request in the way that `fault` names. */
export async function simulateFault(
  config: InternalAxiosRequestConfig,
  fault: HttpFault,
): Promise<AxiosResponse> {
  switch (fault) {
    case 'unreachable':
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    case 'timeout':
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError(
        `timeout of ${config.timeout}ms exceeded`,
        AxiosError.ECONNABORTED,
        config,
      );
    case 'rate-limited':
      return settleResponse(config, 429, { error: true, reason: 'Too many concurrent requests' });
    case 'server-error':
      return settleResponse(config, 500, { error: true, reason: 'Something went wrong.' });
    case 'login-page':
      return settleResponse(config, 200, '<html>Sign in to use this network</html>');
  }
}
