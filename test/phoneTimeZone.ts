import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process.env`. Only the original changes the zone of `Date`.
const { env } = runInThisContext('process') as NodeJS.Process;
const originalTimeZone = env.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});

/** Sets the JavaScript engine's local time zone until the end of the test. */
export function setPhoneTimeZone(timeZone: string): void {
  env.TZ = timeZone;
  const actualTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (actualTimeZone !== timeZone) {
    throw new Error(`the engine's time zone is "${actualTimeZone}", expected "${timeZone}"`);
  }
}
