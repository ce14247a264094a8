import { test as baseTest, expect } from '@playwright/test';

import { createTranslator } from '../../src/services/i18n/translator';
import { PreviewPage } from './PreviewPage';

function isLocalUrl(url: URL): boolean {
  return url.hostname === 'localhost' || url.protocol === 'data:' || url.protocol === 'blob:';
}

/** A test with an `app` fixture. It fails on a console error or a request that leaves localhost. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ page, context, locale }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    await context.route(
      (url) => !isLocalUrl(url),
      (route) => {
        violations.push(`Network request: ${route.request().url()}`);
        return route.abort();
      },
    );

    const { t } = createTranslator(locale?.startsWith('zh') ? 'zh' : 'en');
    await runTest(new PreviewPage(page, t));

    expect(violations).toEqual([]);
  },
});
