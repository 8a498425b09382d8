import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { ReminderReconciler, type ReminderStatus } from '../../commands/notifications/ReminderReconciler';
import { useStore } from '../../commands/StoreProvider';
import { useLocalization } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';

const ReconcilerContext = createContext<ReminderReconciler | null>(null);

/** Reconciles on launch, language change, foreground and commit. It must be inside StoreProvider and I18nProvider. */
export function RemindersProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const store = useStore();
  const localization = useLocalization();
  const [reconciler] = useState(() => new ReminderReconciler(store.database, services, localization));

  useEffect(() => void reconciler.resubmitAll(localization), [reconciler, localization]);
  useEffect(
    () => services.system.subscribeToForeground(() => void reconciler.reconcileWithSystem()),
    [reconciler, services],
  );
  useEffect(() => store.subscribeToCommits(() => void reconciler.reconcileAfterCommit()), [reconciler, store]);

  return <ReconcilerContext value={reconciler}>{children}</ReconcilerContext>;
}

export function useReminderReconciler(): ReminderReconciler {
  const reconciler = useContext(ReconcilerContext);
  if (reconciler === null) {
    throw new Error('useReminderReconciler must be called inside RemindersProvider');
  }
  return reconciler;
}

/** Re-renders only when the field `key` changes. */
export function useReminderStatus<Key extends keyof ReminderStatus>(key: Key): ReminderStatus[Key] {
  const reconciler = useReminderReconciler();
  return useSyncExternalStore(reconciler.subscribe, () => reconciler.getStatus()[key]);
}
