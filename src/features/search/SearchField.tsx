import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { useTranslation } from '../../i18n/I18nProvider';
import { IconButton } from '../../ui/IconButton';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import {
  CARD_PADDING,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
} from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';

export function SearchField({ value, onChange }: { value: string; onChange: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('common.clear')}
          color="textSecondary"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingLeft: CARD_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
