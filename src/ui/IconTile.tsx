import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { radius } from './theme/metrics';
import type { TintName } from './theme/theme';
import { useTheme } from './theme/ThemeProvider';

export function IconTile({ icon: Icon, tint }: { icon: IconComponent; tint: TintName }): ReactElement {
  const { fill, text } = useTheme().tints[tint];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon size={19} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.cell },
});
