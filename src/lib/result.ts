export type FailureKind =
  | 'network'
  | 'timeout'
  | 'rate-limited'
  | 'server'
  | 'invalid-response'
  | 'no-road-nearby'
  | 'no-route';

/** Why a call to an outside system failed. */
export interface Failure {
  kind: FailureKind;
  /** The `Retry-After` header of a 429 response. */
  retryAfterSeconds?: number;
}

export type Result<Value, Error = Failure> =
  { ok: true; value: Value } | { ok: false; failure: Error };

/** A permanent failure repeats until the request changes. */
export function isPermanentFailure(kind: FailureKind): boolean {
  return kind === 'no-road-nearby' || kind === 'no-route';
}
