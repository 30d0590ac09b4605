export interface AppConfig {
  /** Prefills the server address until the user enters one. */
  defaultServerUrl?: string;
  /** False in release builds, where both platforms block cleartext traffic. */
  isHttpAllowed: boolean;
}
