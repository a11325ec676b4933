import type { CSSProperties } from 'react';
import type { SmallPhotoProps } from './types';

const filling: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Fills its parent. It is fetched only near the screen, and decoded without holding up the page. */
export const SmallPhoto = ({ uri, onError }: SmallPhotoProps) => (
  <img
    loading="lazy"
    decoding="async"
    src={uri}
    alt=""
    onError={onError}
    style={filling}
  />
);
