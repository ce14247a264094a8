export interface UrlLauncher {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** Feedback is best effort, so these methods never throw. */
export interface Haptics {
  playKeyPress(): void;
  playLongPress(): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Never throws. */
  acquire(): () => void;
}

export interface DeviceLocale {
  /** ISO 639-1, such as `zh`. */
  languageCode: string;
  /** ISO 3166-1 alpha-2, such as `CN`. */
  regionCode: string | null;
  uses24HourClock: boolean;
}

export type ColorSchemeOverride = 'light' | 'dark' | null;

export interface AppHost {
  readonly version: string;
  getLocale(): DeviceLocale;
  hideSplashScreen(): void;
  /** Applies to the native views in the app, such as pickers and menus. Null follows the system. */
  overrideColorScheme(colorScheme: ColorSchemeOverride): void;
  /** Fires when the app returns from the background. Returns `unsubscribe`. */
  subscribeToForeground(listener: () => void): () => void;
  /** Calls `listener` in place of the back button's default action. Returns `unsubscribe`. */
  interceptBackButton(listener: () => void): () => void;
  /** Resolves to false, and never rejects, when the store's rating prompt is unavailable. */
  requestReview(): Promise<boolean>;
}

export const APP_ICON_NAMES = ['classic', 'midnight', 'paper', 'sunrise'] as const;

export type AppIconName = (typeof APP_ICON_NAMES)[number];

export interface AppIcons {
  readonly isSupported: boolean;
  /** True where the system closes the app when its icon changes. */
  readonly closesAppOnChange: boolean;
  setIcon(name: AppIconName): Promise<void>;
}
