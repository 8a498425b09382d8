import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { applyNotificationAction } from '../../commands/notifications/applyNotificationAction';
import { findNotificationTarget, type NotificationTarget } from '../../commands/notifications/findNotificationTarget';
import { useStore } from '../../commands/StoreProvider';
import { useCommand } from '../../commands/useCommand';
import { useTranslation } from '../../i18n/I18nProvider';
import type { RootStackParamList } from '../../routes';
import type { DeliveredNotification, NotificationAction, NotificationResponse } from '../../services/notifications';
import { useServices } from '../../services/ServicesProvider';

type RootNavigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** Pushes the form, because `navigate` would hand another record's id to a form that is already open. */
function openForm<Name extends 'AssignmentEdit' | 'PlanEdit'>(
  navigation: RootNavigation,
  name: Name,
  params: RootStackParamList[Name],
): void {
  const isOpen = JSON.stringify(navigation.getCurrentRoute()?.params) === JSON.stringify(params);
  if (!isOpen) navigation.dispatch(StackActions.push(name, params));
}

function openTarget(navigation: RootNavigation, { ownerType, ownerId }: NotificationTarget): void {
  switch (ownerType) {
    case 'course': {
      const params = { screen: 'CourseDetail', params: { courseId: ownerId }, initial: false } as const;
      return navigation.navigate('Tabs', { screen: 'HomeTab', params }, { pop: true });
    }
    case 'assignment':
      return openForm(navigation, 'AssignmentEdit', { kind: 'edit', assignmentId: ownerId });
    case 'plan':
      return openForm(navigation, 'PlanEdit', { kind: 'edit', planId: ownerId });
  }
}

/** Handles taps and buttons of notifications. Mount it once `navigation` is ready: a launch response arrives at once. */
export function NotificationResponseHandler({ navigation }: { navigation: RootNavigation }): null {
  const { notificationResponses, notificationScheduler, toast, haptics } = useServices();
  const { database } = useStore();
  const { t } = useTranslation();
  const runCommand = useCommand();

  function handleTap({ payload }: DeliveredNotification): void {
    const target = findNotificationTarget(database, payload);
    if (target === null) return;
    if (target.isDeleted) toast.showError(t(`reminders.response.deleted.${target.ownerType}`));
    else openTarget(navigation, target);
  }

  function handleButton(action: NotificationAction, notification: DeliveredNotification): void {
    const result = runCommand((transaction, now) => applyNotificationAction(transaction, action, notification, now));
    if (result.kind === 'failed') return;
    if (result.value !== 'applied') {
      toast.showError(t(`reminders.response.${result.value}`));
      return;
    }
    haptics.playSuccess();
    toast.showSuccess(t(`reminders.response.${action}`));
    // Android leaves a notification in the tray after one of its buttons is pressed.
    notificationScheduler.dismissNotification(notification.id).catch(console.warn);
  }

  const handleResponse = useEffectEvent(({ action, notification }: NotificationResponse) =>
    action === 'open' ? handleTap(notification) : handleButton(action, notification),
  );

  useEffect(() => notificationResponses.subscribe((response) => handleResponse(response)), [notificationResponses]);
  return null;
}
