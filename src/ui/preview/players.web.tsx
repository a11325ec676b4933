import type { CSSProperties } from 'react';
import { palette } from '../tokens';
import type { Preview } from './types';

const filling: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  background: palette.ink,
};

export const PdfPreview: Preview = navigator.pdfViewerEnabled
  ? ({ uri, label }) => (
      <iframe
        src={`${uri}#navpanes=0&view=FitH`}
        title={label}
        style={filling}
      />
    )
  : null;

export const VideoPreview: Preview = ({ uri, label, onError }) => (
  <video
    src={uri}
    aria-label={label}
    controls
    playsInline
    onError={onError}
    style={filling}
  />
);
