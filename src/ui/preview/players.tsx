import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { palette } from '../tokens';
import type { Preview } from './types';

export const PdfPreview: Preview = ({ uri, onError }) => (
  <Pdf
    source={{ uri }}
    trustAllCerts={false}
    onError={onError}
    style={styles.pages}
  />
);

export const VideoPreview: Preview = null;

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: palette.tag },
});
