import { test as base, expect } from '@playwright/test';
import { App } from './app.ts';

/** Opens the app, and fails any test during which it logs an error. */
export const test = base.extend({
  /** Runs on the page before the app is opened. */
  prepare: [{ page: async () => {} }, { option: true }],
  app: async ({ page, prepare }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await prepare.page(page);
    await page.goto('./');
    const app = new App(page);
    await app.atHome();
    await use(app);
    expect(errors).toEqual([]);
  },
});

export { expect };
