import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../src/ui/EmptyState';
import { createThemedStyles } from '../../src/ui/theme/createThemedStyles';

/** A reloading page can hold the lock for a moment longer, so the message waits this long. */
const MESSAGE_DELAY_MILLISECONDS = 1000;

let tabLock: Promise<void> | undefined;

/** Resolves when this tab has the lock. The browser releases it when the page unloads. */
function acquireTabLock(): Promise<void> {
  tabLock ??= new Promise((resolve) => {
    void navigator.locks.request('preview-database', () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
  return tabLock;
}

/** Renders `children` once no other tab runs the preview. expo-sqlite's storage allows a single tab. */
export function SingleTabGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [hasLock, setHasLock] = useState(false);
  const [isMessageDue, setIsMessageDue] = useState(false);

  useEffect(() => {
    void acquireTabLock().then(() => setHasLock(true));
    const timeoutId = setTimeout(() => setIsMessageDue(true), MESSAGE_DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (hasLock) {
    return <>{children}</>;
  }
  return (
    <View style={styles.page}>
      {isMessageDue && (
        <EmptyState title="The preview is open in another tab" message="Close that tab to continue here." />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
