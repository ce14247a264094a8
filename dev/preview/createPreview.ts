import type { Services } from '../../src/services/platform/services';
import type { DeviceLocale } from '../../src/services/platform/system';
import { browserFileTransfer } from '../standIns/browserFiles';
import { browserImagePicker, browserImageStore } from '../standIns/browserImages';
import { createBrowserCardScanServices } from '../standIns/createBrowserCardScanServices';
import { createSimulatedServices } from '../standIns/createSimulatedServices';
import { SimulatedDevice } from '../standIns/SimulatedDevice';
import { loadPersistentState, type PersistentState } from './persistentState';
import { SCENARIOS, type ScenarioName } from './scenarios';
import { showSystemNotice } from './showSystemNotice';

export interface Preview extends PersistentState {
  device: SimulatedDevice;
  services: Services;
}

declare global {
  interface Window {
    /** Lets browser tests act as the device and as other apps. */
    preview: Preview;
  }
}

export async function createPreview(parameters: URLSearchParams): Promise<Preview> {
  const scenarioName = parseScenarioName(parameters.get('scenario') ?? 'default');
  // A URL that names a scenario starts it afresh; a reload keeps its data.
  const isReset = parameters.has('scenario') && !isPageReload();
  const state = await loadPersistentState(scenarioName, { isReset });
  const { addressBook, database } = state;

  const device = new SimulatedDevice();
  device.locale = readBrowserLocale();
  device.platform = parameters.get('os') === 'android' ? 'android' : 'ios';
  if (parameters.get('camera') === 'denied') device.cameraPermission = 'denied';
  if (parameters.get('library') === 'denied') device.libraryPermission = 'denied';
  addressBook.prefersNicknames = device.platform === 'ios';
  addressBook.supportsNotes = parameters.get('notes') !== 'off';

  const simulated = createSimulatedServices(device);
  let shouldFailToOpen = scenarioName === 'database-error';

  const services: Services = {
    ...simulated,
    ...createBrowserCardScanServices(simulated),
    addressBook,
    fileTransfer: browserFileTransfer,
    imagePicker: { ...simulated.imagePicker, ...browserImagePicker },
    imageStore: browserImageStore,
    async openDatabase() {
      if (!shouldFailToOpen) return database;
      shouldFailToOpen = false;
      throw new Error('The database-error scenario fails the first attempt to open');
    },
    telephony: {
      ...simulated.telephony,
      startDirectCall: announceUrl(simulated.telephony.startDirectCall),
      openCallPrompt: announceUrl(simulated.telephony.openCallPrompt),
    },
    urlLauncher: {
      openUrl: announceUrl(simulated.urlLauncher.openUrl),
      async openAppSettings() {
        await simulated.urlLauncher.openAppSettings();
        showSystemNotice('Preview: access granted in Settings');
        addressBook.state.permission = 'granted';
        device.cameraPermission = 'granted';
        device.libraryPermission = 'granted';
        device.returnToForeground();
        await state.saveNow();
      },
    },
  };
  document.addEventListener('paste', (event) => {
    device.clipboardText = event.clipboardData?.getData('text') ?? '';
  });

  return { ...state, device, services };
}

function announceUrl<Result>(openUrl: (url: string) => Result): (url: string) => Result {
  return (url) => {
    showSystemNotice(`Preview: a phone would open ${url}`);
    return openUrl(url);
  };
}

function parseScenarioName(name: string): ScenarioName {
  if (name in SCENARIOS) return name as ScenarioName;
  throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(', ')}`);
}

function isPageReload(): boolean {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigation?.type === 'reload';
}

function readBrowserLocale(): DeviceLocale {
  const { language, region } = new Intl.Locale(navigator.language.replace(/@.*/, '')).maximize();
  return { languageCode: language, regionCode: region ?? null, uses24HourClock: language === 'zh' };
}
