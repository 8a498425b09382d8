import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from './icon';
import { IconTile } from './IconTile';
import { Row, type RowProps } from './Row';
import { RowText, type RowTextProps } from './RowText';
import { Text } from './Text';
import { spacing } from './theme/metrics';
import type { TintName } from './theme/theme';
import { useTheme } from './theme/ThemeProvider';
import { useHasLargeText } from './useHasLargeText';

/** A value this short, such as a count, stays beside the title at every text size. */
const MAX_INLINE_VALUE_LENGTH = 4;

export type ListRowProps = RowProps &
  Omit<RowTextProps, 'tone'> & {
    /** `accent` marks an action such as "Add another time", and `danger` a destructive one. */
    tone?: 'primary' | 'accent' | 'danger';
    icon?: IconComponent;
    /** Draws `icon` on a tile. Without it, the icon has the title's colour. */
    iconTint?: TintName;
    value?: string;
    hasChevron?: boolean;
    /** Content that is not interactive, such as a `ColorBar` or a `Badge`. */
    leading?: ReactNode;
    trailing?: ReactNode;
  };

export function ListRow({
  title,
  subtitle,
  tone = 'primary',
  subtitleTone,
  isStruckThrough,
  icon: Icon,
  iconTint,
  value,
  hasChevron,
  leading,
  trailing,
  ...rowProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isValueBelowTitle = useHasLargeText() && value !== undefined && value.length > MAX_INLINE_VALUE_LENGTH;
  const valueText = value !== undefined && (
    <Text tone="secondary" numberOfLines={2} style={!isValueBelowTitle && styles.value}>
      {value}
    </Text>
  );
  return (
    <Row {...rowProps}>
      {leading}
      {Icon && iconTint && <IconTile icon={Icon} tint={iconTint} />}
      {Icon && !iconTint && <Icon size={20} color={tone === 'primary' ? colors.textSecondary : colors[tone]} />}
      <RowText
        title={title}
        subtitle={subtitle}
        tone={tone}
        subtitleTone={subtitleTone}
        isStruckThrough={isStruckThrough}
      >
        {isValueBelowTitle && valueText}
      </RowText>
      {!isValueBelowTitle && valueText}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} style={styles.chevron} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xxs },
});
