import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextTone } from './Text';

export type RowTextProps = {
  title: string;
  /** A string is drawn as a footnote. An element replaces it. */
  subtitle?: string | ReactElement | null;
  tone?: TextTone;
  subtitleTone?: TextTone;
  isStruckThrough?: boolean;
};

export function RowText({
  title,
  subtitle,
  tone = 'primary',
  subtitleTone = 'secondary',
  isStruckThrough,
  children,
}: RowTextProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.container}>
      <Text
        tone={isStruckThrough ? 'secondary' : tone}
        weight={subtitle || tone !== 'primary' ? 'medium' : 'regular'}
        isStruckThrough={isStruckThrough}
        numberOfLines={3}
      >
        {title}
      </Text>
      {typeof subtitle === 'string'
        ? subtitle !== '' && (
            <Text variant="footnote" tone={subtitleTone} numberOfLines={3}>
              {subtitle}
            </Text>
          )
        : subtitle}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, gap: 1 } });
