import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from './theme/metrics';

/** A vertical bar as tall as the content of its row. */
export function ColorBar({ color }: { color: string }): ReactElement {
  return <View style={[styles.bar, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ bar: { width: 4, alignSelf: 'stretch', borderRadius: radius.pill } });
