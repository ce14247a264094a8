import { test } from '../sceneTest';

for (const scenario of ['first-launch', 'denied', 'database-error'] as const) {
  test(scenario, async ({ app, capture }) => {
    await app.open({ scenario });
    await capture(`access-${scenario}`);
  });
}
