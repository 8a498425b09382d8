import { toast } from 'burnt';
import type { Toast } from '../services/feedback';

const SUCCESS_DURATION_SECONDS = 2;
const ERROR_DURATION_SECONDS = 4;

/** Android shows only `title`, so the whole message goes there. */
export const deviceToast: Toast = {
  showSuccess: (title) => toast({ title, preset: 'done', duration: SUCCESS_DURATION_SECONDS }),
  showError: (title) => toast({ title, preset: 'error', haptic: 'error', duration: ERROR_DURATION_SECONDS }),
};
