export type AlertPermission = 'granted' | 'denied' | 'unasked';

/** The system's own alerts, shown while the app is running. */
export interface Alerts {
  permission(): Promise<AlertPermission>;
  ask(): Promise<unknown>;
  show(alert: {
    id: string;
    title: string;
    body: string;
    channel: string;
  }): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports the id of a tapped alert, until the returned function is called. */
  onTap(listener: (id: string) => void): () => void;
}
