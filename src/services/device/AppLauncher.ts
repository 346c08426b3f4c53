export interface AppLauncher {
  /** Rejects when no installed app handles the URL. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
