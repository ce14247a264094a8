import { startActivityAsync } from 'expo-intent-launcher';
import { canOpenURL, openURL } from 'expo-linking';

import { androidTelephony, iosTelephony } from '../../../src/services/device/telephony';

const mockAppStateListeners = new Set();

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('react-native', () => ({
  AppState: {
    addEventListener(_event, listener) {
      mockAppStateListeners.add(listener);
      return { remove: () => mockAppStateListeners.delete(listener) };
    },
  },
}));

describe('androidTelephony', () => {
  it('resolves a direct call once the app leaves the foreground', async () => {
    startActivityAsync.mockReturnValue(new Promise(() => {}));
    const call = androidTelephony.startDirectCall('tel:5550100');
    for (const listener of mockAppStateListeners) listener('background');
    await expect(call).resolves.toBeUndefined();
  });

  it('rejects a direct call that the system refuses', async () => {
    startActivityAsync.mockRejectedValue(new Error('SecurityException'));
    await expect(androidTelephony.startDirectCall('tel:5550100')).rejects.toThrow();
  });

  it('leaves no listener behind', async () => {
    startActivityAsync.mockResolvedValue({ resultCode: 0 });
    await androidTelephony.startDirectCall('tel:5550100');
    expect(mockAppStateListeners.size).toBe(0);
  });

  it('reports a device without a dialer', async () => {
    openURL.mockRejectedValue(new Error('No Activity found'));
    expect(await androidTelephony.openCallPrompt('tel:5550100')).toBe('unavailable');
  });
});

describe('iosTelephony', () => {
  it('reports an accepted prompt', async () => {
    openURL.mockResolvedValue(true);
    expect(await iosTelephony.openCallPrompt('tel:5550100')).toBe('opened');
  });

  it.each([
    ['cancelled', true],
    ['unavailable', false],
  ])('reports a rejection as %s when canOpenURL is %s', async (expectedResult, canCall) => {
    openURL.mockRejectedValue(new Error('Unable to open URL'));
    canOpenURL.mockResolvedValue(canCall);
    expect(await iosTelephony.openCallPrompt('tel:5550100')).toBe(expectedResult);
  });
});
