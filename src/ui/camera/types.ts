export type CameraStatus = 'starting' | 'live' | 'denied' | 'absent' | 'failed';

export interface CameraReport {
  status: CameraStatus;
  hasTorch?: boolean;
}

export interface CodeCameraProps {
  torch: boolean;
  /** Called again and again for as long as a code is in view. */
  onRead(code: string): void;
  onReport(report: CameraReport): void;
}

/** Null where the app cannot open them, as in a browser. */
export type OpenSettings = (() => Promise<void>) | null;
