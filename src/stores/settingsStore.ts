import { createStore, type StoreApi } from 'zustand';

import type { Database } from '../services/database/database';
import { readSettings, saveSettings } from '../services/database/settingsRepository';
import type { Services } from '../services/platform/services';
import type { AppIconName } from '../services/platform/system';
import { isRatingPromptDue, type Settings } from '../services/settings/settings';

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
  setBackgroundColor(backgroundColor: Settings['backgroundColor']): Promise<void>;
  pickBackgroundImage(): Promise<void>;
  setAppIcon(icon: AppIconName): Promise<void>;
  /** Call it after a batch write or merge that completed without failures. Never rejects. */
  requestRatingIfDue(): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(services: Services, database: Database): SettingsStore {
  const { appHost, appIcons, imagePicker, imageStore } = services;

  return createStore<SettingsState>((set, get) => {
    function updateSettings(changes: Partial<Settings>): void {
      saveSettings(database, changes);
      set(changes);
    }

    async function replaceBackground(changes: Partial<Settings>): Promise<void> {
      const previousImageKey = get().backgroundImageKey;
      updateSettings(changes);
      if (previousImageKey) await imageStore.deleteImage(previousImageKey);
    }

    return {
      ...readSettings(database),
      updateSettings,

      setBackgroundColor: (backgroundColor) =>
        replaceBackground({ backgroundColor, backgroundImageKey: null }),

      async pickBackgroundImage() {
        const [temporaryUri] = await imagePicker.pickImages(1);
        if (!temporaryUri) return;
        await replaceBackground({ backgroundImageKey: await imageStore.saveImage(temporaryUri) });
      },

      async setAppIcon(icon) {
        // Stored first, because Android closes the app during the change.
        const previousIcon = get().icon;
        updateSettings({ icon });
        try {
          await appIcons.setIcon(icon);
        } catch (error) {
          updateSettings({ icon: previousIcon });
          throw error;
        }
      },

      async requestRatingIfDue() {
        if (!isRatingPromptDue(get(), Date.now())) return;
        try {
          if (await appHost.requestReview()) updateSettings({ lastRatingPrompt: Date.now() });
        } catch {
          // The prompt is optional, and its failure must not mask the result of the operation.
        }
      },
    };
  });
}
