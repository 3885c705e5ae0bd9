import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns `CHROMIUM_PATH`, or the Chromium on `PATH`. */
export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
      .find(existsSync);
  if (!path)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return path;
}
