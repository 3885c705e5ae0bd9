import { create as createAxios, type AxiosInstance } from 'axios';
import * as v from 'valibot';

import { simulateFault, type HttpFault } from '../../dev/fakes/httpResponses';
import { createStaticClient } from '../../test/fakes/staticClient';
import type { Result } from '../lib/result';
import { requestJson } from './http';

function requestNumbers(client: AxiosInstance): Promise<Result<number[]>> {
  return requestJson(client, { url: '/numbers' }, v.array(v.number()));
}

function createFaultyClient(fault: HttpFault): AxiosInstance {
  return createAxios({ adapter: (config) => simulateFault(config, fault) });
}

beforeEach(() => jest.useFakeTimers());

test('a body that matches the schema is returned', async () => {
  expect(await requestNumbers(createStaticClient('[1,2]').client)).toEqual({
    ok: true,
    value: [1, 2],
  });
});

test.each([
  '',
  '<html>Sign in</html>',
  '[1,2Unexpected error while streaming data',
  '["1"]',
  'null',
])('the body %j is an invalid response', async (body) => {
  const result = await requestNumbers(createStaticClient(body).client);

  expect(result).toEqual({ ok: false, failure: { kind: 'invalid-response' } });
});

test.each([400, 403, 500, 503])('status %d is a server failure', async (status) => {
  const result = await requestNumbers(createStaticClient('<html>', status).client);

  expect(result).toEqual({ ok: false, failure: { kind: 'server' } });
});

test.each([
  ['120', 120],
  ['', undefined],
  ['-5', undefined],
  ['soon', undefined],
  ['99999999999', 86_400],
])(
  'a 429 with Retry-After %j asks for a delay of %s seconds',
  async (header, retryAfterSeconds) => {
    const result = await requestNumbers(
      createStaticClient('', 429, { 'retry-after': header }).client,
    );

    expect(result).toEqual({ ok: false, failure: { kind: 'rate-limited', retryAfterSeconds } });
  },
);

test('a request without a response is a network failure', async () => {
  const result = await requestNumbers(createFaultyClient('unreachable'));

  expect(result).toEqual({ ok: false, failure: { kind: 'network' } });
});

test('a request times out after 10 seconds', async () => {
  const handleResult = jest.fn();
  void requestNumbers(createFaultyClient('timeout')).then(handleResult);

  await jest.advanceTimersByTimeAsync(9999);
  expect(handleResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleResult).toHaveBeenCalledWith({ ok: false, failure: { kind: 'timeout' } });
});
