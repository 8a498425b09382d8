import { createContext, useContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from './Snackbar';

type SnackbarContent = { message: string; actionLabel?: string; onAction?: () => void };

type SnackbarControls = {
  /** Replaces the visible snackbar. */
  show: (content: SnackbarContent) => void;
  /** Call it after a change that invalidates the action of any visible snackbar. */
  hide: () => void;
};

const SNACKBAR_TIMEOUT_MILLISECONDS = 7000;

const SnackbarContext = createContext<SnackbarControls | null>(null);
const SnackbarHeightContext = createContext(0);

/** Draws the snackbar above the tab bar. A native modal covers it, so show it for actions that close the modal. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const [height, setHeight] = useState(0);
  const controls = useMemo(() => ({ show: setContent, hide: () => setContent(null) }), []);

  useEffect(() => {
    if (content === null) {
      return undefined;
    }
    // The keyboard would cover the snackbar.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(() => setContent(null), SNACKBAR_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [content]);

  function handleAction(): void {
    setContent(null);
    content?.onAction?.();
  }

  return (
    <SnackbarContext value={controls}>
      <View style={styles.container}>
        <SnackbarHeightContext value={content === null ? 0 : height}>{children}</SnackbarHeightContext>
        {content !== null && (
          <Snackbar
            message={content.message}
            actionLabel={content.actionLabel}
            onAction={handleAction}
            onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          />
        )}
      </View>
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarControls {
  const controls = useContext(SnackbarContext);
  if (controls === null) {
    throw new Error('useSnackbar must be called inside SnackbarProvider');
  }
  return controls;
}

/** Returns 0 while no snackbar is visible. */
export function useSnackbarHeight(): number {
  return useContext(SnackbarHeightContext);
}

const styles = StyleSheet.create({ container: { flex: 1 } });
