import type { ClientSummary } from '@openside/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/primitives/avatar';
import { PressableCard } from '@/components/primitives/card';
import { CheckMark } from '@/components/primitives/check-mark';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useLayout } from '@/hooks/use-layout';
import { useToday } from '@/hooks/use-today';
import { getClubLabel, getContractEndLabel } from '@/utils/client-labels';
import { joinDetails } from '@/utils/format';

import { ClientTags } from './client-tags';

interface ClientCardProps {
  summary: ClientSummary;
  /** True while the detail pane shows this client. */
  isOpen: boolean;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onPress(clientId: string): void;
}

export const ClientCard = memo(function ClientCard({
  summary,
  isOpen,
  isChecked,
  onPress,
}: ClientCardProps): ReactElement {
  const today = useToday();
  const { isTablet, isWide } = useLayout();
  const { client, name, contractEnd } = summary;
  // On a wide window the list is a narrow pane again.
  const hasTagColumn = isTablet && !isWide;
  const tags = <ClientTags client={client} />;

  return (
    <PressableCard
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      isSelected={isChecked ?? isOpen}
      onPress={() => onPress(client.id)}
    >
      <Row gap="md">
        {isChecked === undefined ? <Avatar name={name} /> : <CheckMark isChecked={isChecked} />}
        <Column fill gap="xs">
          <Column>
            <Text variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="subtitle" color="textSecondary" numberOfLines={2}>
              {joinDetails(
                getClubLabel(summary),
                contractEnd && getContractEndLabel(contractEnd, today),
              )}
            </Text>
          </Column>
          {!hasTagColumn && tags}
        </Column>
        {hasTagColumn && <Column style={styles.tagColumn}>{tags}</Column>}
      </Row>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  tagColumn: { width: '35%' },
});
