import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconComponent } from './icon';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { CARD_PADDING, MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';
import type { TintName } from './theme/theme';
import { useTheme } from './theme/ThemeProvider';

type BannerProps = {
  title: string;
  message?: string;
  icon?: IconComponent;
  tint?: TintName;
  action?: { label: string; onPress: () => void };
};

/** The action wraps to its own line when less than this width, at the default text size, remains for the text. */
const MIN_CONTENT_WIDTH = 190;

export function Banner({ title, message, icon: Icon, tint = 'warning', action }: BannerProps): ReactElement {
  const { fill, text } = useTheme().tints[tint];
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        {Icon && <Icon size={20} color={text} />}
        <View accessible aria-live="polite" style={styles.texts}>
          <Text variant="label" weight="semibold" color={text}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="footnote" color={text}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <PressableOpacity onPress={action.onPress} style={styles.action}>
          <Text variant="footnote" weight="bold" color={text}>
            {action.label}
          </Text>
        </PressableOpacity>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    borderRadius: radius.button,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
