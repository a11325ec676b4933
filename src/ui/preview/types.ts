import type { ComponentType } from 'react';

export interface PreviewProps {
  uri: string;
  label: string;
  onError(): void;
}

/** Null where the platform leaves that format to another app. */
export type Preview = ComponentType<PreviewProps> | null;

export type SmallPhotoProps = Omit<PreviewProps, 'label'>;
