export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** In milliseconds since the epoch. The system may deliver it later. */
  triggerAt: number;
  /** The permit that a press opens. */
  permitId: string;
}

/** Notifications that the phone shows by itself, also while the app is closed. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the system has stopped offering it. */
  requestPermission(): Promise<boolean>;
  /** Opens the system's settings for the app, where the permission is granted. */
  openSettings(): Promise<void>;
  /** Replaces the scheduled notifications, and leaves the delivered ones. */
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  cancelAll(): Promise<void>;
  /** `listener` also receives the press that launched the app. */
  subscribeToPresses(listener: (permitId: string) => void): () => void;
}
