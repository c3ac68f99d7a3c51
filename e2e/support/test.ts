import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { AppDriver, OUTPUT_DIRECTORY } from './AppDriver';

/** The system bars of a phone with a home button, a phone with a notch, and a tablet. */
function getSafeAreaInsets({ width }) {
  if (width <= 320) return { top: 20, bottom: 0 };
  return width < 768 ? { top: 47, bottom: 34 } : { top: 24, bottom: 20 };
}

/** Every test that uses `app` also fails on a console error, or a request to another host. */
export const test = baseTest.extend({
  app: async ({ page, locale, viewport, baseURL }, provide, { project }) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith('data:') && new URL(url).origin !== baseURL) problems.push(`request to ${url}`);
    });
    // Without Metro's sockets, a source file that changes cannot reload the page in mid-test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: getSafeAreaInsets(viewport) });

    const screenshotDirectory = path.join(OUTPUT_DIRECTORY, project.name.replace('capture-', ''));
    await provide(new AppDriver(page, session, locale.slice(0, 2), screenshotDirectory));

    expect(problems).toEqual([]);
  },
});

export { expect };
