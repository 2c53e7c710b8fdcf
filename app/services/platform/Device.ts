export interface Device {
  appVersion: string;
  /** Returns the user's preferred BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  /** Returns the ISO 3166-1 alpha-2 code of the device's region setting. */
  getRegionCode(): string;
  /** Returns the layout direction that the running process started with. */
  isRightToLeft(): boolean;
  /** Stores the layout direction and restarts the app, which is when it takes effect. */
  restartWithDirection(isRightToLeft: boolean): Promise<void>;
  /** Colours the root view and the system navigation bar. */
  setSystemColors(backgroundColor: string, isDark: boolean): void;
  hideLaunchScreen(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Prevents auto-lock, which would suspend the app, until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Calls `listener` with the current state and after each change, until the returned function is called. */
  addScreenReaderListener(listener: (isEnabled: boolean) => void): () => void;
  playLightHaptic(): void;
  createUuid(): string;
}
