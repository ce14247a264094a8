import { defineConfig } from '@playwright/test';

import { baseConfig } from '../browserTests/baseConfig';

const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };
const LOCALES = { en: 'en-US', zh: 'zh-CN' };
const COLOR_SCHEMES = ['light', 'dark'] as const;

const projects = COLOR_SCHEMES.flatMap((colorScheme) =>
  Object.entries(LOCALES).flatMap(([language, locale]) =>
    Object.entries(VIEWPORTS).map(([size, viewport]) => ({
      name: `${colorScheme}-${language}-${size}`,
      use: { colorScheme, locale, viewport },
    })),
  ),
);

export default defineConfig({ ...baseConfig, testDir: 'scenes', testMatch: '*.ts', projects });
