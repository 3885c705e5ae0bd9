// Starts the server and the dev entry. Arguments are passed on to `expo start`.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { components } from '../../src/services/generated/api';
import { withTownFiles } from './townFiles';

type Health = components['schemas']['Health'];

const APP_PORT = '8081';
const HEALTH_POLL_INTERVAL_MS = 300;

const serverPort = process.env.SERVER_PORT ?? '8080';

function spawnChild(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  child.on('error', (error) => {
    console.error(`Cannot run ${command}: ${error.message}. The README lists what to install.`);
    process.exit(1);
  });
  // The child has printed its own error message.
  child.on('exit', (exitCode) => exitCode !== 0 && process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
  return child;
}

function spawnServerCommand(commandArguments: string[]): ChildProcess {
  return spawnChild(
    'cargo',
    [
      'run',
      '--release',
      '--quiet',
      '--manifest-path',
      'server/Cargo.toml',
      '--',
      ...commandArguments,
    ],
    {
      LISTEN_ADDRESS: `0.0.0.0:${serverPort}`,
      ALLOWED_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
    },
  );
}

async function waitUntilHealthy(): Promise<Health> {
  for (;;) {
    const response = await fetch(`http://127.0.0.1:${serverPort}/health`).catch(() => null);
    if (response?.ok) return (await response.json()) as Health;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
}

async function startDevelopment(): Promise<void> {
  console.log('Starting the server. The first build takes a few minutes.');
  spawnServerCommand(['serve']);
  const { townCount, junctionCount } = await waitUntilHealthy();
  if (townCount === 0) {
    await withTownFiles(({ townsPath, regionsPath }) =>
      once(spawnServerCommand(['import-geonames', townsPath, '--regions', regionsPath]), 'exit'),
    );
  }
  if (junctionCount === 0) {
    console.log(
      'Routes are straight lines until you run: npm run server -- import-osm FILE.osm.pbf',
    );
  }

  const expoArguments = ['start', 'dev', '--go', '--port', APP_PORT, ...process.argv.slice(2)];
  const expo = spawnChild(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    EXPO_PUBLIC_BACKEND_PORT: serverPort,
  });
  await once(expo, 'exit');
  process.exit();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
void startDevelopment();
