import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme/ThemeProvider';

export type SwitchRowProps = Pick<ListRowProps, 'icon' | 'iconTint' | 'subtitle'> & {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ label, value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      title={label}
      trailingControl={
        <Switch
          // Unlike View and Pressable, the native Switch does not translate aria-label.
          accessibilityLabel={label}
          accessible
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.control }}
          thumbColor={colors.onSolid}
        />
      }
    />
  );
}
