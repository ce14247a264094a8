import { createSettingsStore } from '../../src/stores/settingsStore';
import { createTestEnvironment } from '../support/createTestEnvironment';

const DAY_MS = 24 * 60 * 60 * 1000;

let environment;
let store;

beforeEach(async () => {
  environment = await createTestEnvironment();
  store = createSettingsStore(environment.services, environment.database);
});

test('a setting survives a relaunch', () => {
  store.getState().updateSettings({ theme: 'dark' });

  const relaunchedStore = createSettingsStore(environment.services, environment.database);

  expect(relaunchedStore.getState().theme).toBe('dark');
});

test('choosing a colour deletes the background image', async () => {
  environment.device.imagesToPick = ['beach.jpg'];
  await store.getState().pickBackgroundImage();

  await store.getState().setBackgroundColor('mint');

  expect(environment.device.storedImageKeys.size).toBe(0);
});

test('the icon setting reverts when the system refuses the icon', async () => {
  jest.spyOn(environment.services.appIcons, 'setIcon').mockRejectedValue(new Error('Refused'));

  await expect(store.getState().setAppIcon('paper')).rejects.toThrow();

  expect(store.getState().icon).toBe('classic');
});

describe('the rating prompt', () => {
  test.each([
    { daysAgo: 89, expectedCount: 0 },
    { daysAgo: 90, expectedCount: 1 },
  ])(
    'shows $expectedCount times $daysAgo days after the last',
    async ({ daysAgo, expectedCount }) => {
      store.getState().updateSettings({ lastRatingPrompt: Date.now() - daysAgo * DAY_MS });

      await store.getState().requestRatingIfDue();

      expect(environment.device.reviewRequestCount).toBe(expectedCount);
    },
  );

  test('shows once for two requests', async () => {
    await store.getState().requestRatingIfDue();
    await store.getState().requestRatingIfDue();

    expect(environment.device.reviewRequestCount).toBe(1);
  });

  test('never shows when it is switched off', async () => {
    store.getState().updateSettings({ ratingPromptEnabled: false });

    await store.getState().requestRatingIfDue();

    expect(environment.device.reviewRequestCount).toBe(0);
  });
});
