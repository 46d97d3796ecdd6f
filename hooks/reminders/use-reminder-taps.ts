import { type ReminderTarget, reminderTargetSchema } from '@openside/domain';
import {
  NavigationContainerRefContext,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import type { TabParamList } from '@/navigation/param-lists';

import { DEADLINE_TABS } from '../contracts/use-deadline-target';
import { useAdapters } from '../use-services';
import { useIsInteractive } from './use-is-interactive';

const GROUP_ROUTES: Record<ReminderTarget['kind'], NavigatorScreenParams<TabParamList>> = {
  mixed: { screen: 'Contracts', params: { segment: 'all' } },
  // The "Ending" segment covers 180 days, and a reminder can be 365 days ahead.
  contract_end: { screen: 'Contracts', params: { segment: 'all' } },
  option: { screen: 'Contracts', params: { segment: 'options' } },
  exit: { screen: 'Contracts', params: { segment: 'exits' } },
  permit: { screen: 'Contracts', params: { segment: 'permits' } },
  // Contracts does not list mandates.
  mandate: { screen: 'Today' },
};

/** Opens the target of a tapped reminder. The adapter holds the tap until it can be opened. */
export function useReminderTaps(): void {
  const { notifications } = useAdapters();
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const isInteractive = useIsInteractive();

  useEffect(() => {
    if (!isInteractive || !container) return;

    function openLastTap(): void {
      if (!container?.isReady()) return;
      const target = reminderTargetSchema.safeParse(notifications.consumeLastTap());
      if (!target.success) return;
      const { kind, clientId } = target.data;
      if (clientId && kind !== 'mixed') {
        navigation.navigate('ClientDetail', { clientId, tab: DEADLINE_TABS[kind] });
      } else {
        // React Navigation applies a params object only once, so each tap passes a copy.
        navigation.navigate('Tabs', { ...GROUP_ROUTES[kind] }, { pop: true });
      }
    }

    openLastTap();
    const subscriptions = [
      container.addListener('ready', openLastTap),
      notifications.subscribeToTaps(openLastTap),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [container, isInteractive, navigation, notifications]);
}
