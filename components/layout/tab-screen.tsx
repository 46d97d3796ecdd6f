import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReplicaBoundary } from '@/components/feedback/replica-boundary';
import { Avatar } from '@/components/primitives/avatar';
import { Touchable } from '@/components/primitives/touchable';
import { useCurrentAgent } from '@/hooks/use-current-agent';

import { Screen, type ScreenProps } from './screen';

/** The screen of a main tab: the agent's avatar opens Settings, and `children` wait for records. */
export function TabScreen({ actions, children, ...props }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const agent = useCurrentAgent();

  return (
    <Screen
      {...props}
      actions={
        <>
          {actions}
          <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')}>
            <Avatar name={agent.name} />
          </Touchable>
        </>
      }
    >
      <ReplicaBoundary>{children}</ReplicaBoundary>
    </Screen>
  );
}
