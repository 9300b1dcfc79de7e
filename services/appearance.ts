export type ColorSchemeName = 'light' | 'dark';
export type AppearanceSetting = ColorSchemeName | 'system';

export interface AppearanceOverride {
  /** Applies the setting to system-drawn views: dialogs, pickers and the keyboard. */
  applySetting(setting: AppearanceSetting): void;
}
