import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { t } from '@i18n/translate';
import {
  labelSlot,
  pageSizes,
  perSheet,
  type LabelPaper,
} from '@models/exchange/labelPapers';
import { palette, tones } from '@ui';

const WIDTH = 104;

/** The first sheet, with the labels that will be printed filled in. */
export function SheetPicture({
  paper,
  used,
  count,
}: {
  paper: LabelPaper;
  used: number;
  count: number;
}) {
  const { width, height } = pageSizes[paper.page];
  return (
    <View
      role="img"
      aria-label={t('exchange.labels.preview')}
      style={styles.sheet}
    >
      <Svg
        width={WIDTH}
        height={(WIDTH * height) / width}
        viewBox={`0 0 ${width} ${height}`}
      >
        {Array.from({ length: perSheet(paper) }, (_, position) => {
          const { left, top } = labelSlot(paper, position);
          const printed = position >= used && position < used + count;
          return (
            <Rect
              key={position}
              x={left + 1}
              y={top + 2}
              width={paper.width - 2}
              height={paper.height - 4}
              rx={4}
              fill={printed ? tones.blue.stripe : palette.border}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderWidth: 1,
    borderRadius: 6,
    borderColor: palette.border,
    backgroundColor: palette.well,
  },
});
