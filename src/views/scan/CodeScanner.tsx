export interface Scanned {
  kind: 'asset' | 'location';
  id: string;
}

interface Props {
  /** Keeps the camera open after a read, and shows this line, such as "3 assets". */
  tally?: string;
  onFound?(found: Scanned): void;
  /** Takes the raw text in place of a look-up, to bind an existing sticker. */
  onCode?(code: string): void;
  onClose(): void;
}

/** The full-screen scanner over another screen. It is open while mounted. */
export const CodeScanner = (props: Props) => void props;
