import type { Locator } from '@playwright/test';

import type { Settings } from '../../src/services/settings/settings';
import type { PreviewPage } from './PreviewPage';

export interface DemoCall {
  number: string;
  minutesAgo: number;
  note?: string;
}

const LONG_PRESS_DURATION_MS = 900;

export function getKey(app: PreviewPage, character: string): Locator {
  const symbolNames: Record<string, string> = {
    '*': app.t('dialer.keypad.star'),
    '#': app.t('dialer.keypad.pound'),
  };
  return app.page.getByRole('button', { name: symbolNames[character] ?? character, exact: true });
}

export async function typeKeys(app: PreviewPage, characters: string): Promise<void> {
  for (const character of characters) await getKey(app, character).click();
}

export function holdKey(app: PreviewPage, character: string): Promise<void> {
  return getKey(app, character).click({ delay: LONG_PRESS_DURATION_MS });
}

export async function clearNumber(app: PreviewPage): Promise<void> {
  await app.pressButton(app.t('dialer.keypad.options'));
  await app.pressButton(app.t('dialer.keypad.clear'));
}

export function getTypedNumber(app: PreviewPage): Locator {
  return app.page.getByTestId('typed-number');
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The locator has no bounding box');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags `row` to the left by `distance` and keeps the mouse button down. */
export async function dragRowLeft(app: PreviewPage, row: Locator, distance: number): Promise<void> {
  const { x, y } = await getCenter(row);
  await app.page.mouse.move(x + 80, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 80 - distance, y, { steps: 12 });
}

export function readCallPromptUrls(app: PreviewPage): Promise<string[]> {
  return app.page.evaluate(() => window.preview.device.callPromptUrls);
}

/** Stores `settings` and restarts the app. */
export async function applySettings(app: PreviewPage, settings: Partial<Settings>): Promise<void> {
  const rows = Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]);
  await insertRows(app, 'settings (key, value)', rows);
}

/** Stores `calls` and restarts the app. */
export async function seedCalls(app: PreviewPage, calls: readonly DemoCall[]): Promise<void> {
  const rows = calls.map(({ number, minutesAgo, note = null }) => [
    number,
    '',
    Date.now() - minutesAgo * 60_000,
    note,
  ]);
  await insertRows(app, 'call_records (number, display_name, started_at, note)', rows);
}

async function insertRows(app: PreviewPage, target: string, rows: unknown[][]): Promise<void> {
  const columns = (rows[0] ?? []).map((_value, index) => `value ->> ${index}`).join(', ');
  const json = JSON.stringify(rows).replaceAll("'", "''");
  await app.page.evaluate(
    (statement) => void window.preview.database.run(statement),
    `INSERT OR REPLACE INTO ${target} SELECT ${columns} FROM json_each('${json}')`,
  );
  await app.relaunch();
}
