import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.E2E_PORT ?? 8199);
const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};
const LOCALES = { zh: 'zh-CN', en: 'en-GB' };

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export function createServerConfig(port, expoFlags = '') {
  return {
    command: `npx expo start --localhost --port ${port} ${expoFlags}`,
    cwd: '../apps/mobile/dev',
    url: `http://localhost:${port}/status`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  };
}

export default defineConfig({
  outputDir: process.env.E2E_RESULT_DIRECTORY ?? 'output/results',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Asia/Shanghai',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys', use: { viewport: VIEWPORTS.phone, locale: LOCALES.zh } },
    ...Object.entries(VIEWPORTS).flatMap(([viewportName, viewport]) =>
      Object.entries(LOCALES).map(([language, locale]) => ({
        name: `capture-${viewportName}-${language}`,
        testDir: 'capture',
        use: { viewport, locale, deviceScaleFactor: viewport.width < 768 ? 2 : 1 },
      })),
    ),
  ],
  webServer: createServerConfig(PORT),
});
