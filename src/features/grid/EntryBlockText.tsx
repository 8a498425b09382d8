import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { CellText } from './CellText';
import type { BlockTextLayout } from './layOutBlockText';

type EntryBlockTextProps = { layout: BlockTextLayout; color: string; isStruckThrough?: boolean };

/** Swaps the sides and rotates about the centre, so that the result covers the original area. */
function buildRotatedStyle({ width, height }: BlockTextLayout['titleSize']): ViewStyle {
  return {
    position: 'absolute',
    left: (width - height) / 2,
    top: (height - width) / 2,
    width: height,
    height: width,
    justifyContent: 'center',
    transform: [{ rotate: '90deg' }],
  };
}

export function EntryBlockText({ layout, color, isStruckThrough }: EntryBlockTextProps): ReactElement {
  const { contentSize, title, titleSize, titleLineCount, isTitleRotated, details, detailFontSize } = layout;
  return (
    <View style={styles.container}>
      <View style={contentSize}>
        <View style={titleSize}>
          <View style={isTitleRotated && buildRotatedStyle(titleSize)}>
            <CellText
              fontSize={title.fontSize}
              color={color}
              numberOfLines={titleLineCount}
              isStruckThrough={isStruckThrough}
            >
              {title.text}
            </CellText>
          </View>
        </View>
        {details.map(({ text, lineCount }, index) => (
          // A room usually ends in its number, so the ellipsis is in the middle. Android allows that on one line only.
          <CellText
            key={index}
            fontSize={detailFontSize}
            weight="medium"
            color={color}
            numberOfLines={lineCount}
            ellipsizeMode={lineCount === 1 ? 'middle' : 'tail'}
          >
            {text}
          </CellText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
