import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocalization } from '../i18n/I18nProvider';
import { ColorBar } from './ColorBar';
import { Row, type RowProps } from './Row';
import { RowText, type RowTextProps } from './RowText';
import { Text } from './Text';
import { MAX_COMPACT_FONT_SCALE } from './theme/metrics';

type TimelineRowProps = RowProps &
  RowTextProps & {
    /** The two lines of the time column, such as "9:00" and "10:30", or "23:59" and "Due". */
    startLabel: string;
    endLabel?: string;
    barColor: string;
    /** Content that is not interactive. A pressable badge is a `trailingControl`. */
    trailing?: ReactNode;
  };

const TIME_COLUMN_WIDTH_24_HOUR = 44;
const TIME_COLUMN_WIDTH_12_HOUR = 66;
/** With less width after the times, at the default text size, a title beside a control breaks mid-word. */
const MIN_WIDTH_WITH_INLINE_CONTROL = 260;

export function TimelineRow({
  startLabel,
  endLabel,
  barColor,
  title,
  subtitle,
  tone,
  subtitleTone,
  isStruckThrough,
  trailing,
  ...rowProps
}: TimelineRowProps): ReactElement {
  const { uses24HourClock } = useLocalization().settings;
  const { width, fontScale } = useWindowDimensions();
  const timeFontScale = Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const timeColumnWidth = (uses24HourClock ? TIME_COLUMN_WIDTH_24_HOUR : TIME_COLUMN_WIDTH_12_HOUR) * timeFontScale;
  return (
    <Row {...rowProps} isStacked={(width - timeColumnWidth) / fontScale < MIN_WIDTH_WITH_INLINE_CONTROL}>
      <View style={{ minWidth: timeColumnWidth }}>
        <Text
          variant="footnote"
          weight="semibold"
          tone={isStruckThrough ? 'secondary' : 'primary'}
          isTabular
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {startLabel}
        </Text>
        {endLabel !== undefined && (
          <Text variant="footnote" tone="secondary" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {endLabel}
          </Text>
        )}
      </View>
      <ColorBar color={barColor} />
      <RowText
        title={title}
        subtitle={subtitle}
        tone={tone}
        subtitleTone={subtitleTone}
        isStruckThrough={isStruckThrough}
      />
      {trailing}
    </Row>
  );
}
