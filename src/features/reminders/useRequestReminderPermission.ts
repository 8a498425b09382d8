import { useReminderReconciler } from './RemindersProvider';
import { usePermissionActions } from './usePermissionActions';

/**
 * Call the returned function when the user enables a reminder or saves a record that has one. It prompts only if the
 * OS allows, and at most once per launch, because Android makes a second denial permanent. It never rejects.
 */
export function useRequestReminderPermission(): () => Promise<void> {
  const reconciler = useReminderReconciler();
  const { allowNotifications } = usePermissionActions();

  return async function requestReminderPermission(): Promise<void> {
    const { permission, hasPrompted } = reconciler.getStatus();
    if (permission?.canAskAgain && !hasPrompted) await allowNotifications();
  };
}
