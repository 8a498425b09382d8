import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/I18nProvider';
import { HeaderButton } from '../ui/HeaderButton';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '../ui/theme/metrics';

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.4)';

type PickerSheetProps = { title: string; onDone(): void; onCancel(): void; children: ReactNode };

/** A sheet with Cancel and Done around an inline picker, for hosts that have no picker dialog. */
export function PickerSheet({ title, onDone, onCancel, children }: PickerSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable accessible={false} focusable={false} onPress={onCancel} style={styles.dismissArea} />
        <View onAccessibilityEscape={onCancel} style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}>
          <View style={styles.header}>
            <HeaderButton label={t('common.cancel')} onPress={onCancel} />
            <Text
              role="heading"
              variant="headline"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <HeaderButton isPrimary label={t('common.done')} onPress={onDone} />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  dismissArea: { flex: 1 },
  sheet: {
    padding: spacing.sm,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
}));
