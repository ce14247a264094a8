/** Renders assets/icons and assets/splash from iconDesigns.ts. */
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { APP_ICON_NAMES } from '../../src/services/platform/system';
import { launchOptions } from '../browserTests/baseConfig';
import { drawMark, ICON_DESIGNS } from './iconDesigns';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');

/** Fits the artwork into the central circle that every Android launcher mask leaves visible. */
function scaleToSafeZone(svgContent: string): string {
  return `<g transform="translate(512 512) scale(0.62) translate(-512 -512)">${svgContent}</g>`;
}

async function renderPng(
  page: Page,
  fileName: string,
  svgContent: string,
  { size = 1024, isTransparent = false } = {},
): Promise<void> {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${svgContent}</svg>`,
  );
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, fileName),
    omitBackground: isTransparent,
  });
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  const transparent = { isTransparent: true };

  for (const name of APP_ICON_NAMES) {
    const { background, foreground } = ICON_DESIGNS[name];
    await renderPng(page, `icons/${name}.png`, background + foreground);
    await renderPng(page, `icons/${name}-thumbnail.png`, background + foreground, { size: 192 });
    await renderPng(page, `icons/${name}-background.png`, background, { size: 432 });
    await renderPng(page, `icons/${name}-foreground.png`, scaleToSafeZone(foreground), transparent);
  }
  await renderPng(page, 'icons/monochrome.png', scaleToSafeZone(drawMark('#000')), transparent);
  await renderPng(page, 'splash/light.png', drawMark('#2150D9'), transparent);
  await renderPng(page, 'splash/dark.png', drawMark('#93B0FF'), transparent);
  await browser.close();
}

void renderIcons();
