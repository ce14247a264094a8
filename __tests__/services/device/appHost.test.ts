import { requestReview } from 'expo-store-review';
import { AppState } from 'react-native';

import { appHost } from '../../../src/services/device/appHost';

jest.mock('expo-application', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-splash-screen', () => ({}));
jest.mock('expo-store-review', () => ({
  isAvailableAsync: async () => true,
  requestReview: jest.fn(),
}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

describe('appHost', () => {
  it.each([
    [['inactive', 'background', 'inactive', 'active'], 1],
    [['inactive', 'active'], 0],
  ])('counts the states %j as %i returns to the foreground', (states, expectedCount) => {
    const listener = jest.fn();
    appHost.subscribeToForeground(listener);
    const [, onStateChange] = AppState.addEventListener.mock.lastCall;
    for (const state of states) onStateChange(state);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('resolves to false when the rating prompt rejects', async () => {
    requestReview.mockRejectedValue(new Error('No Play Store'));
    expect(await appHost.requestReview()).toBe(false);
  });
});
