import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {getSampleFacesDirectory} from './dev/stack/commands';
import {ROOT_DIRECTORY, SERVER_DIRECTORY} from './dev/stack/createStack';
import {stack} from './e2e/support/stack';

// Each run has its own port and output directory, so Vite's one-process lock is not needed.
const VITE_OPTIONS =
  '--config dev/preview/vite.config.mjs --logLevel error --bypass-lock';

function findChromium() {
  const command =
    'command -v chromium chromium-browser google-chrome | head -1';
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('bash', ['-c', command], {encoding: 'utf8'}).trim()
  );
}

function describeServer(name, options) {
  return {
    name,
    command: stack.commands[name],
    cwd: SERVER_DIRECTORY,
    env: stack.env,
    timeout: 300_000,
    ...options,
  };
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(stack.dataDirectory, 'results'),
  globalSetup: './e2e/support/globalSetup.js',
  // Each test replaces the one database that the server uses.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: stack.urls.preview,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
  },
  projects: [
    {name: 'tests', testIgnore: 'screens/**'},
    {
      name: 'screens',
      testMatch: 'screens/**/*.spec.js',
      timeout: 900_000,
      use: {reducedMotion: 'reduce'},
    },
    {name: 'contact-sheets', testMatch: 'screens/contactSheets.js'},
  ],
  webServer: [
    describeServer('valkey', {port: stack.ports.valkey}),
    describeServer('mailpit', {port: stack.ports.mailbox}),
    describeServer('worker'),
    describeServer('api', {port: stack.ports.api}),
    describeServer('preview', {
      command: [
        `python server/tests/sample_faces.py '${getSampleFacesDirectory(stack)}'`,
        `vite build ${VITE_OPTIONS}`,
        `vite preview ${VITE_OPTIONS}`,
      ].join(' && '),
      cwd: ROOT_DIRECTORY,
      port: stack.ports.preview,
    }),
  ],
});
