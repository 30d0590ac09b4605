import type {
  LocalNotification,
  Notifications,
} from '../../src/device/Notifications';

/** Keeps the scheduled notifications in memory, and delivers none. */
export class SimulatedNotifications implements Notifications {
  isPermissionGranted = true;
  permissionRequestCount = 0;
  scheduled: LocalNotification[] = [];
  private pressListener?: (permitId: string) => void;
  private launchPermitId?: string;
  private readonly changeListeners = new Set<() => void>();

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async openSettings(): Promise<void> {
    this.isPermissionGranted = true;
  }

  async replaceScheduled(notifications: LocalNotification[]): Promise<void> {
    this.scheduled = notifications;
    this.changeListeners.forEach(listener => listener());
  }

  cancelAll(): Promise<void> {
    return this.replaceScheduled([]);
  }

  subscribeToPresses(listener: (permitId: string) => void): () => void {
    this.pressListener = listener;
    if (this.launchPermitId) {
      void Promise.resolve(this.launchPermitId).then(listener);
      this.launchPermitId = undefined;
    }
    return () => (this.pressListener = undefined);
  }

  subscribeToChanges(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  /** Without a listener, the press counts as the one that launches the app. */
  pressNotification(permitId: string): void {
    if (this.pressListener) {
      this.pressListener(permitId);
    } else {
      this.launchPermitId = permitId;
    }
  }
}
