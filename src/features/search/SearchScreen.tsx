import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme/metrics';
import { useContentStyle } from '../../ui/useContentStyle';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';

export function SearchScreen(): ReactElement {
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen isScrollable={false}>
      <SearchField value={query} onChange={setQuery} />
      <KeyboardAwareScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        <SearchResultList query={deferredQuery} />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

// The content does not grow to fill the screen, so an empty state stays above the keyboard.
const styles = StyleSheet.create({ content: { gap: spacing.lg } });
