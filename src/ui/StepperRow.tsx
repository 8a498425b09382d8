import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/I18nProvider';
import { FieldRow } from './FieldRow';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { radius, spacing } from './theme/metrics';

type StepperRowProps = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  minimum: number;
  maximum: number;
  step?: number;
  /** Replaces the number, as in "90 min" or "No limit". */
  valueLabel?: string;
};

export function StepperRow({
  label,
  value,
  onChange,
  minimum,
  maximum,
  step = 1,
  valueLabel,
}: StepperRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const valueText = valueLabel ?? String(value);
  return (
    <FieldRow label={label}>
      <Text weight="medium" isTabular style={styles.value}>
        {valueText}
      </Text>
      <View style={styles.buttons}>
        <View style={styles.background} />
        <IconButton
          icon={Minus}
          variant="plain"
          label={t('common.decrease', { label })}
          valueText={valueText}
          isDisabled={value <= minimum}
          onPress={() => onChange(Math.max(value - step, minimum))}
        />
        <IconButton
          icon={Plus}
          variant="plain"
          label={t('common.increase', { label })}
          valueText={valueText}
          isDisabled={value >= maximum}
          onPress={() => onChange(Math.min(value + step, maximum))}
        />
      </View>
    </FieldRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  value: { marginRight: spacing.xs },
  buttons: { flexDirection: 'row' },
  background: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radius.cell,
    backgroundColor: colors.surfaceMuted,
  },
}));
