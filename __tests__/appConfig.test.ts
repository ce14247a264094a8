import { existsSync } from 'node:fs';
import path from 'node:path';

import { setAlternateAppIcon } from 'expo-alternate-app-icons';

import createAppConfig from '../app.config';
import englishLocale from '../assets/locales/en.json';
import chineseLocale from '../assets/locales/zh-Hans.json';
import easConfig from '../eas.json';
import reactNativeConfig from '../react-native.config';
import { FONT_FAMILY } from '../src/components/theme/metrics';
import { appIcons } from '../src/services/device/appIcons';
import { APP_ICON_NAMES } from '../src/services/platform/system';

jest.mock('expo-alternate-app-icons', () => ({ setAlternateAppIcon: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const INTERNET = 'android.permission.INTERNET';

function createProfileConfig(profileName) {
  jest.replaceProperty(process, 'env', { ...easConfig.build[profileName].env });
  return createAppConfig();
}

function getPluginOptions(pluginName) {
  return createAppConfig().plugins.find((plugin) => plugin[0] === pluginName)[1];
}

afterEach(() => jest.restoreAllMocks());

describe('app configuration', () => {
  it.each(['preview', 'production'])('denies the %s build the network on Android', (profile) => {
    expect(createProfileConfig(profile).android.blockedPermissions).toContain(INTERNET);
  });

  it('lets the development build reach Metro', () => {
    expect(createProfileConfig('development').android.blockedPermissions).not.toContain(INTERNET);
  });

  it('declares the notes entitlement in the production build', () => {
    expect(createProfileConfig('production').ios.entitlements).toEqual({
      'com.apple.developer.contacts.notes': true,
    });
  });

  it('keeps the database out of Android cloud backups', () => {
    expect(createAppConfig().android.allowBackup).toBe(false);
  });

  it('keeps ML Kit out of the iOS build', () => {
    const { platforms } = reactNativeConfig.dependencies['@react-native-ml-kit/text-recognition'];
    expect(platforms.ios).toBeNull();
    expect(getPluginOptions('expo-camera').barcodeScannerEnabled).toBe(false);
  });

  it('has a Chinese text for each permission', () => {
    expect(Object.keys(chineseLocale.ios)).toEqual(
      expect.arrayContaining(Object.keys(englishLocale.ios)),
    );
  });

  it('embeds the font family that the theme uses', () => {
    expect(getPluginOptions('expo-font').android.fonts[0].fontFamily).toBe(FONT_FAMILY);
  });

  it('refers only to assets that exist', () => {
    const assetPaths = JSON.stringify(createAppConfig()).match(/\.\/(assets|node_modules)\/[^"]+/g);
    const isMissing = (assetPath) => !existsSync(path.join(__dirname, '..', assetPath));
    expect(assetPaths.filter(isMissing)).toEqual([]);
  });

  it('declares each alternate icon that the app can select', async () => {
    for (const name of APP_ICON_NAMES) await appIcons.setIcon(name);
    const declaredNames = getPluginOptions('expo-alternate-app-icons').map((icon) => icon.name);
    expect(setAlternateAppIcon.mock.calls.flat()).toEqual([null, ...declaredNames]);
  });
});
