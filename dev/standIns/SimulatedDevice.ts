import type { OutgoingFile, PickedFile } from '../../src/services/platform/fileTransfer';
import type { MediaPermission, PickedAvatar } from '../../src/services/platform/images';
import type { Services } from '../../src/services/platform/services';
import type {
  AppIconName,
  ColorSchemeOverride,
  DeviceLocale,
} from '../../src/services/platform/system';
import type { CallPromptResult } from '../../src/services/platform/telephony';
import type { TextLine } from '../../src/services/platform/textReader';

/** The state behind the simple stand-ins. Tests set its inputs and read its outputs. */
export class SimulatedDevice {
  // Inputs: the device, and what its user does in system dialogs.
  platform: 'ios' | 'android' = 'ios';
  locale: DeviceLocale = { languageCode: 'en', regionCode: 'US', uses24HourClock: true };
  grantsDirectCalls = true;
  callPromptResult: CallPromptResult = 'opened';
  canOpenUrls = true;
  cameraPermission: MediaPermission = 'undetermined';
  cameraPermissionResponse: MediaPermission = 'granted';
  libraryPermission: MediaPermission = 'granted';
  fileToPick: PickedFile | null = null;
  imagesToPick: string[] = [];
  avatarToPick: PickedAvatar | null = null;
  readonly textLinesByImageUri = new Map<string, TextLine[]>();
  clipboardText = '';

  // Outputs: what the app asked of the device.
  readonly directCallUrls: string[] = [];
  readonly callPromptUrls: string[] = [];
  readonly openedUrls: string[] = [];
  readonly sharedFiles: OutgoingFile[] = [];
  readonly storedImageKeys = new Set<string>();
  appIcon: AppIconName = 'classic';
  colorSchemeOverride: ColorSchemeOverride = null;
  appSettingsOpenCount = 0;
  hapticCount = 0;
  reviewRequestCount = 0;
  wakeLockCount = 0;

  readonly foregroundListeners = new Set<() => void>();
  readonly backButtonListeners = new Set<() => void>();

  pressBackButton(): void {
    [...this.backButtonListeners].at(-1)?.();
  }

  returnToForeground(): void {
    for (const listener of this.foregroundListeners) listener();
  }
}

export type SimulatedServices = Omit<Services, 'openDatabase' | 'addressBook'>;
