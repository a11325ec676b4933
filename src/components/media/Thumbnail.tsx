import { StyleSheet, View } from 'react-native';
import type { CheckedFile } from '@models/media/checkFile';
import { extensionOf } from '@models/media/fileTypes';
import { corner, Icon, tones, type Glyph, type Tone } from '@ui';
import { SmallPhoto } from '@ui/preview/SmallPhoto';

type Named = Pick<CheckedFile, 'kind' | 'name'>;

const SPREADSHEETS = ['xls', 'xlsx', 'ods', 'csv'];

export function fileLook({ kind, name }: Named): { icon: Glyph; tone: Tone } {
  const extension = extensionOf(name);
  if (extension === 'pdf') return { icon: 'pdf', tone: 'red' };
  if (SPREADSHEETS.includes(extension))
    return { icon: 'spreadsheet', tone: 'green' };
  return { icon: kind, tone: kind === 'video' ? 'violet' : 'blue' };
}

interface Props {
  file: Named;
  uri: string | null;
  onError(): void;
}

/** A photo drawn small, over the icon of its type. */
export function Thumbnail({ file, uri, onError }: Props) {
  const { icon, tone } = fileLook(file);
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} size={30} color={tones[tone].text} />
      {uri ? <SmallPhoto uri={uri} onError={onError} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.lg,
  },
});
