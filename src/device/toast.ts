import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Toast } from '../services/feedback';

const SUCCESS_DURATION_SECONDS = 2;
const ERROR_DURATION_SECONDS = 4;

function showToast(options: Parameters<typeof toast>[0]): void {
  toast(options);
  // TalkBack reads a system toast. On iOS the toast is an ordinary view, which VoiceOver does not announce.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(options.title, { queue: true });
  }
}

/** Android shows only `title`, so the whole message goes there. */
export const deviceToast: Toast = {
  showSuccess: (title) => showToast({ title, preset: 'done', duration: SUCCESS_DURATION_SECONDS }),
  showError: (title) => showToast({ title, preset: 'error', haptic: 'error', duration: ERROR_DURATION_SECONDS }),
};
