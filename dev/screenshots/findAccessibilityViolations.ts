import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { TOUCH_TARGET_SIZE } from '../../src/components/theme/metrics';

/** The axe rules that carry over from the browser to a phone. */
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'nested-interactive',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
];

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findSmallTouchTargets(page))];
}

async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (ruleNames) => {
    const { axe: pageAxe } = window as unknown as { axe: typeof axe };
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const { violations } = await pageAxe.run(root, { runOnly: ruleNames });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(-160)}`),
    );
  }, AXE_RULES);
}

function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minimumSize) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const isHidden = width === 0 || control.closest('[aria-hidden=true]') !== null;
        if (isHidden || Math.round(Math.min(width, height)) >= minimumSize) return [];
        return [`touch-target: ${control.ariaLabel ?? control.textContent} is ${width}×${height}`];
      }),
    TOUCH_TARGET_SIZE,
  );
}
