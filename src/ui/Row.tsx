import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from '../i18n/I18nProvider';
import { Separator } from './Card';
import { createThemedStyles } from './theme/createThemedStyles';
import { CARD_PADDING, MIN_ROW_HEIGHT, spacing } from './theme/metrics';

export type RowAction = { name: string; label: string; onAction: () => void };

/** The actions of an enclosing `SwipeableRow`. Screen readers offer only the actions of the focused element. */
export const SwipeActionsContext = createContext<readonly RowAction[]>([]);

export type RowProps = {
  onPress?: () => void;
  /** Also offered as the accessibility action `longpress`, named by `longPressLabel`. */
  onLongPress?: () => void;
  longPressLabel?: string;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  /** For a row that shows and hides the rows after it. */
  isExpanded?: boolean;
  isDisabled?: boolean;
  /** Controls are siblings of the pressable area, because a screen reader cannot focus a control nested in it. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Places `trailingControl` below the content, which then has the full width. */
  isStacked?: boolean;
};

/** The layout, separator, pressed state and accessibility of every row. `children` are laid out horizontally. */
export function Row({
  onPress,
  onLongPress,
  longPressLabel,
  accessibilityLabel,
  isExpanded,
  isDisabled,
  leadingControl,
  trailingControl,
  isStacked = false,
  children,
}: RowProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isPressed, setIsPressed] = useState(false);
  const swipeActions = useContext(SwipeActionsContext);
  const actions = onLongPress
    ? [...swipeActions, { name: 'longpress', label: longPressLabel ?? t('common.moreActions'), onAction: onLongPress }]
    : swipeActions;
  const contentStyle = [
    styles.content,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && !isStacked && styles.beforeControl,
  ];

  return (
    <View style={[isPressed && styles.pressed, isDisabled && styles.disabled]}>
      <Separator />
      <View style={styles.row}>
        {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
        {onPress || actions.length > 0 ? (
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            aria-label={accessibilityLabel}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ name }) => name === nativeEvent.actionName)?.onAction()
            }
            disabled={isDisabled}
            onPress={onPress}
            onLongPress={onLongPress}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={contentStyle}
          >
            {children}
          </Pressable>
        ) : (
          <View accessible={accessibilityLabel !== undefined} aria-label={accessibilityLabel} style={contentStyle}>
            {children}
          </View>
        )}
        {trailingControl && !isStacked ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
      </View>
      {trailingControl && isStacked ? <View style={styles.stackedControl}>{trailingControl}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.45 },
  content: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  afterControl: { paddingLeft: spacing.xxs },
  beforeControl: { paddingRight: spacing.sm },
  leadingControl: { paddingLeft: spacing.xs },
  trailingControl: { maxWidth: '50%', paddingRight: CARD_PADDING },
  stackedControl: { alignSelf: 'flex-end', paddingRight: CARD_PADDING },
}));
