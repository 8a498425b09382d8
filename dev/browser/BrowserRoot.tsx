import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { ThemeProvider } from '../../src/ui/theme/ThemeProvider';
import { ToastView, useToastMessage } from '../toast';
import { createBrowserServices } from './createBrowserServices';
import { DialogHost } from './dialogs';
import { emulateFontScale } from './fontScale';
import { PhoneFrame } from './PhoneFrame';
import { readPreviewOptions } from './previewOptions';
import { SingleTabGate } from './SingleTabGate';

const MAX_PHONE_WIDTH = 500;
const MIN_NOTCHED_PHONE_WIDTH = 375;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Inter is the closest to a phone's system font where the computer has neither San Francisco nor Roboto. */
const PAGE_STYLE = `
  body * { font-family: -apple-system, Inter, Roboto, system-ui, sans-serif !important; scrollbar-width: none; }
  input:focus, textarea:focus { outline: none; }
  textarea { field-sizing: content; }
`;

const options = readPreviewOptions();
const services = createBrowserServices(options);
const isDesktopWindow = document.documentElement.clientWidth > MAX_PHONE_WIDTH;

// The language selects the Japanese forms of glyphs that Chinese shares.
document.documentElement.lang = services.locale.getLocale().languageTag;
if (options.fontScale !== undefined) {
  emulateFontScale(Number(options.fontScale));
}

function ToastHost(): ReactElement | null {
  const message = useToastMessage();
  return message && <ToastView message={message} />;
}

function PhoneScreen(): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={width >= MIN_NOTCHED_PHONE_WIDTH ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS}>
        <SingleTabGate>
          <App services={services} />
        </SingleTabGate>
        <DialogHost />
        <ToastHost />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export function BrowserRoot(): ReactElement {
  return (
    <ThemeProvider appearance="system">
      <style>{PAGE_STYLE}</style>
      {isDesktopWindow ? <PhoneFrame /> : <PhoneScreen />}
    </ThemeProvider>
  );
}
