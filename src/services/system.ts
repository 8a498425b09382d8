export type ColorSchemePreference = 'system' | 'light' | 'dark';

export type System = {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  reloadApp(): Promise<void>;
  /** Calls `listener` whenever the app becomes active again. Returns the function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
  /** The splash screen stays until this is called. */
  hideSplashScreen(): void;
  /** Applies to `useColorScheme` and to native controls. */
  setColorScheme(preference: ColorSchemePreference): void;
  /** Sets the colour behind all screens, which shows during transitions. */
  setRootBackgroundColor(color: string): void;
};
