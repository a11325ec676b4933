import { Image, StyleSheet } from 'react-native';
import type { SmallPhotoProps } from './types';

/** Fills its parent, and is decoded at that size only. */
export const SmallPhoto = ({ uri, onError }: SmallPhotoProps) => (
  <Image
    source={{ uri }}
    resizeMethod="resize"
    onError={onError}
    style={StyleSheet.absoluteFill}
  />
);
