import { defineConfig } from '@playwright/test';
import { resolve } from 'node:path';

import { findChromium } from '../scripts/chromium';

const ROOT_DIRECTORY = resolve(__dirname, '..');
const SERVER_PORT = 8180;
const APP_URL = 'http://127.0.0.1:8181';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@localhost');
databaseUrl.pathname = 'fairmile_e2e';

const SERVER_COMMANDS = [
  'import-osm e2e/fixtures/roads.osm.pbf',
  'import-geonames e2e/fixtures/towns.txt --regions e2e/fixtures/regions.txt',
  'serve',
];

export default defineConfig({
  outputDir: resolve(ROOT_DIRECTORY, 'test-results'),
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Denver',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'timings', testDir: 'timings' },
    ...[
      { name: 'screenshots-light', use: {} },
      { name: 'screenshots-dark', use: { colorScheme: 'dark' as const } },
      { name: 'screenshots-small', use: { viewport: { width: 320, height: 568 } } },
      { name: 'screenshots-large-text', use: {}, metadata: { textScale: 2 } },
    ].map((project) => ({
      ...project,
      testDir: 'screenshots',
      use: { ...project.use, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      command: SERVER_COMMANDS.map((command) => `npm run --silent server -- ${command}`).join(
        ' && ',
      ),
      cwd: ROOT_DIRECTORY,
      url: `http://127.0.0.1:${SERVER_PORT}/health`,
      timeout: 1_200_000,
      env: {
        DATABASE_URL: databaseUrl.href,
        LISTEN_ADDRESS: `127.0.0.1:${SERVER_PORT}`,
        ALLOWED_ORIGINS: APP_URL,
        RATE_LIMIT_PER_MINUTE: '0',
      },
    },
    {
      // --clear, because Metro's cache holds the port of the last export.
      command: `npx expo export --clear --platform web && npx expo serve --port ${new URL(APP_URL).port}`,
      cwd: resolve(ROOT_DIRECTORY, 'dev'),
      url: APP_URL,
      timeout: 600_000,
      env: {
        EXPO_PUBLIC_BACKEND_PORT: String(SERVER_PORT),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  ],
});
