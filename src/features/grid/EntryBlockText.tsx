import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CellText } from './CellText';
import { fitText } from './fitText';
import { CELL_PADDING, LINE_HEIGHT_RATIO, MIN_FONT_SIZE, useGridFontScale } from './gridMetrics';

const TITLE_FONT_SIZE = 12;
const DETAIL_FONT_SIZE = 10.5;
/** In a narrower block, a title whose words do not fit runs from top to bottom. */
const MIN_HORIZONTAL_WIDTH = 42;
const NARROW_PADDING = 2;
const PREFERRED_TITLE_LINE_COUNT = 2;

type EntryBlockTextProps = {
  title: string;
  /** One line each, the most important last. Those that do not fit are omitted from the start. */
  details: string[];
  width: number;
  height: number;
  color: string;
  isStruckThrough?: boolean;
};

export function EntryBlockText({
  title,
  details,
  width,
  height,
  color,
  isStruckThrough,
}: EntryBlockTextProps): ReactElement {
  const fontScale = useGridFontScale();
  const isNarrow = width < MIN_HORIZONTAL_WIDTH;
  const innerWidth = width - 2 * (isNarrow ? NARROW_PADDING : CELL_PADDING);
  const innerHeight = height - 2 * (CELL_PADDING + 1);
  const maxTitleSize = isNarrow ? MIN_FONT_SIZE : TITLE_FONT_SIZE * fontScale;
  const isRotated = isNarrow && fitText(title, innerWidth, MIN_FONT_SIZE, maxTitleSize).isShortened;
  const box = isRotated ? { width: innerHeight, height: innerWidth } : { width: innerWidth, height: innerHeight };

  const fittedTitle = fitText(title, box.width, MIN_FONT_SIZE, maxTitleSize);
  const detailSize = Math.min(DETAIL_FONT_SIZE * fontScale, fittedTitle.fontSize);
  const titleLineHeight = fittedTitle.fontSize * LINE_HEIGHT_RATIO;
  const detailLineHeight = detailSize * LINE_HEIGHT_RATIO;
  const detailCapacity = Math.floor((box.height - PREFERRED_TITLE_LINE_COUNT * titleLineHeight) / detailLineHeight);
  const detailCount = Math.min(details.length, Math.max(detailCapacity, isRotated ? 0 : 1));
  const titleLineCount = Math.max(1, Math.floor((box.height - detailCount * detailLineHeight) / titleLineHeight));

  return (
    <View
      style={[
        styles.box,
        box,
        { left: (width - box.width) / 2, top: (height - box.height) / 2 },
        isRotated && styles.rotated,
      ]}
    >
      <CellText
        fontSize={fittedTitle.fontSize}
        color={color}
        numberOfLines={titleLineCount}
        isStruckThrough={isStruckThrough}
      >
        {fittedTitle.text}
      </CellText>
      <View>
        {details.slice(details.length - detailCount).map((detail, index) => (
          <CellText key={index} fontSize={detailSize} weight="medium" color={color} numberOfLines={1}>
            {detail}
          </CellText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', justifyContent: 'space-between' },
  rotated: { transform: [{ rotate: '90deg' }] },
});
