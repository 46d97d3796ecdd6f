import type { ReminderSettings } from '@openside/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/platform/device';
import type { NotificationPermission } from '@/platform/notifications';
import type { RecordState } from '@/stores/record-store';
import {
  createReminderStore,
  type PermissionStatus,
  type ReminderState,
} from '@/stores/reminder-store';
import { selectDeadlines, selectDeadlinesByClientId } from '@/stores/selectors/deadlines';
import { createSerialExecutor } from '@/utils/serial-executor';

import type { ServiceContext } from '../service-context';
import { createReminderScheduler } from './reminder-scheduler';
import { createReminderStorage } from './reminder-storage';

/** No method rejects: a failure sets `hasFailed`, and the next reconciliation tries again. */
export interface ReminderService {
  store: StoreApi<ReminderState>;
  /** Reconciles at launch, sign-in, sign-out, foreground, midnight and each change of a source. */
  startWatching(): Unsubscribe;
  reconcileReminders(): Promise<void>;
  updateSettings(changes: Partial<ReminderSettings>): Promise<void>;
  /** Shows the system's prompt when it can grant the permission, at most once per launch. */
  requestPermission(): Promise<void>;
}

export function createReminderService(context: ServiceContext): ReminderService {
  const { adapters, stores } = context;
  const store = createReminderStore();
  const storage = createReminderStorage(context);
  const scheduler = createReminderScheduler(adapters, storage);
  const runSerially = createSerialExecutor();
  /** The agent whom `store` describes. It follows the session in task order. */
  let agentId: string | null = null;
  let observedDeadlines: object | null = null;
  let requestState: 'idle' | 'pending' | 'settled' = 'idle';

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    return runSerially(task).catch(() => store.setState({ hasFailed: true }));
  }

  function getPermissionStatus(permission: NotificationPermission): PermissionStatus {
    if (permission.isGranted) return 'granted';
    return permission.canAskAgain && requestState !== 'settled' ? 'undetermined' : 'denied';
  }

  async function runReconciliation(): Promise<void> {
    const permission = await adapters.notifications.getPermission();
    if (agentId !== stores.session.getState().session?.agent.id) return;
    store.setState({ permissionStatus: getPermissionStatus(permission) });

    // An unloaded replica is empty, and a plan made from it would cancel every reminder.
    const { replica, isLoaded } = stores.records.getState();
    if (!isLoaded) return;
    const { reminderTime, clientScope } = store.getState().settings;
    const schedule = await scheduler.updateSchedule({
      agentId,
      deadlines: selectDeadlines(replica, clientScope === 'own' ? agentId : null),
      reminderTime,
      isPermitted: permission.isGranted,
    });
    store.setState(schedule);
  }

  async function switchAgent(nextAgentId: string | null): Promise<void> {
    agentId = nextAgentId;
    store.setState(store.getInitialState());
    if (agentId === null) return scheduler.clearSchedule();
    store.setState({ settings: await storage.readSettings(agentId) });
    await runReconciliation();
  }

  function reconcileReminders(): Promise<void> {
    return enqueueTask(runReconciliation);
  }

  function handleRecordChange({ replica, isLoaded }: RecordState): void {
    const deadlines = isLoaded ? selectDeadlinesByClientId(replica) : null;
    if (deadlines !== observedDeadlines) void reconcileReminders();
    observedDeadlines = deadlines;
  }

  async function showPermissionPrompt(): Promise<void> {
    const { isGranted, canAskAgain } = await adapters.notifications.getPermission();
    if (!isGranted && canAskAgain) await adapters.notifications.requestPermission();
  }

  return {
    store,
    reconcileReminders,

    startWatching() {
      const subscriptions = [
        stores.session.subscribe(({ session }, previousState) => {
          if (previousState.isLoading || session?.agent.id !== previousState.session?.agent.id) {
            void enqueueTask(() => switchAgent(session?.agent.id ?? null));
          }
        }),
        stores.records.subscribe(handleRecordChange),
        stores.calendar.subscribe(() => void reconcileReminders()),
        adapters.appState.subscribe((state) => {
          if (state === 'active') void reconcileReminders();
        }),
      ];
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },

    updateSettings: (changes) =>
      enqueueTask(async () => {
        if (agentId === null) return;
        const settings = { ...store.getState().settings, ...changes };
        store.setState({ settings });
        await storage.storeSettings(agentId, settings);
        await runReconciliation();
      }),

    async requestPermission() {
      if (requestState !== 'idle') return;
      requestState = 'pending';
      // Not a task: an open prompt must not delay a sign-out. A failed prompt counts as a refusal.
      await showPermissionPrompt().catch(() => undefined);
      requestState = 'settled';
      await reconcileReminders();
    },
  };
}
