/** Stands in for the native alert and menu: a centred dialog and a bottom sheet. */
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM_COLOR } from '../../src/device/PickerSheet';
import { createDialogs } from '../../src/services/createDialogs';
import type { Dialogs } from '../../src/services/dialogs';
import { createPromptStore, usePrompt, type Prompt, type PromptItem } from '../../src/services/promptStore';
import { PressableOpacity } from '../../src/ui/PressableOpacity';
import { Text } from '../../src/ui/Text';
import { createThemedStyles } from '../../src/ui/theme/createThemedStyles';
import { MIN_ROW_HEIGHT, radius, SEPARATOR_HEIGHT, spacing } from '../../src/ui/theme/metrics';
import { useTheme } from '../../src/ui/theme/ThemeProvider';

const ALERT_WIDTH = 280;

const alertStore = createPromptStore();
const menuStore = createPromptStore();

export const browserDialogs: Dialogs = createDialogs({
  choose: ({ choices, ...text }) => alertStore.showPrompt({ ...text, items: choices }),
  showMenu: menuStore.showPrompt,
});

function PromptButton({ item, isCancel }: { item: PromptItem; isCancel?: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PressableOpacity aria-selected={item.isSelected} onPress={item.select} style={styles.button}>
      {item.isSelected && <Check size={18} color={colors.accent} />}
      <Text
        variant="headline"
        weight={isCancel ? 'semibold' : 'regular'}
        tone={item.isDestructive ? 'danger' : 'accent'}
        isCentered
        style={styles.label}
      >
        {item.label}
      </Text>
    </PressableOpacity>
  );
}

function PromptView({ prompt, isAlert }: { prompt: Prompt; isAlert: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.sm) };
  return (
    <Modal transparent onRequestClose={prompt.cancel}>
      <View style={[styles.scrim, isAlert ? styles.alertLayout : styles.menuLayout, padding]}>
        <Pressable focusable={false} onPress={prompt.cancel} style={StyleSheet.absoluteFill} />
        <View style={[styles.card, isAlert && styles.alertCard]}>
          <ScrollView>
            {prompt.title !== undefined && (
              <View style={styles.header}>
                <Text
                  role="heading"
                  variant={isAlert ? 'headline' : 'label'}
                  tone={isAlert ? 'primary' : 'secondary'}
                  isCentered
                >
                  {prompt.title}
                </Text>
                {prompt.message !== undefined && (
                  <Text variant="footnote" isCentered>
                    {prompt.message}
                  </Text>
                )}
              </View>
            )}
            {prompt.items.map((item, index) => (
              <PromptButton key={index} item={item} />
            ))}
          </ScrollView>
          <PromptButton isCancel item={{ label: prompt.cancelLabel, select: prompt.cancel }} />
        </View>
      </View>
    </Modal>
  );
}

export function DialogHost(): ReactElement {
  const menu = usePrompt(menuStore);
  const alert = usePrompt(alertStore);
  return (
    <>
      {menu !== null && <PromptView prompt={menu} isAlert={false} />}
      {alert !== null && <PromptView prompt={alert} isAlert />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, paddingHorizontal: spacing.sm, backgroundColor: SCRIM_COLOR },
  alertLayout: { alignItems: 'center', justifyContent: 'center' },
  menuLayout: { justifyContent: 'flex-end' },
  card: { flexShrink: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  alertCard: { width: ALERT_WIDTH },
  header: { gap: spacing.xs, padding: spacing.lg },
  label: { flexShrink: 1 },
  button: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: SEPARATOR_HEIGHT,
    borderTopColor: colors.separator,
  },
}));
