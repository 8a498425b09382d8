import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../src/ui/theme/createThemedStyles';

const FRAME_STYLE = { width: 390, height: 844, maxHeight: '94%', border: '8px solid #000', borderRadius: 44 };

/** Loads this page again in a frame, so that the app measures a window of a phone's size. */
export function PhoneFrame(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <iframe title="Phone preview" src={location.href} style={FRAME_STYLE} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
}));
