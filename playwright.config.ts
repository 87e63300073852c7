import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tools/chromium';

const port = Number(process.env.TEST_PORT ?? 4179);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: 'out/browser-tests',
  reporter: 'list',
  // Sound plays in real time, so the tests take turns, and a starved machine gets a second try.
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: `vite build --logLevel error && vite preview --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
