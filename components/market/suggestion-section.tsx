import type { ClientSummary, Opportunity } from '@openside/domain';
import type { ReactElement } from 'react';

import { Card } from '@/components/primitives/card';
import { Chip } from '@/components/primitives/chip';
import { Icon } from '@/components/primitives/icon';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { Text } from '@/components/primitives/text';
import { useSuggestions } from '@/hooks/market/use-suggestions';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatCount } from '@/utils/format';

import { PagedRowGroup } from './paged-row-group';
import { SuggestionRow } from './suggestion-row';

interface CollapsibleGroupProps {
  title: string;
  players: ClientSummary[];
  renderRow(summary: ClientSummary): ReactElement;
}

function CollapsibleGroup({
  title,
  players,
  renderRow,
}: CollapsibleGroupProps): ReactElement | null {
  const { isOpen, handleToggle } = useDisclosure();
  if (players.length === 0) return null;

  const header = (
    <ListRow
      title={title}
      subtitle={`${formatCount(players.length, 'player')} in this position`}
      aria-expanded={isOpen}
      trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
      hasChevron={false}
      onPress={handleToggle}
    />
  );
  return <PagedRowGroup header={header} items={isOpen ? players : []} renderRow={renderRow} />;
}

export function SuggestionSection({ opportunity }: { opportunity: Opportunity }): ReactElement {
  const { suggestedPlayers, freeAgents, unknownLevelPlayers, isJiffOnly, handleToggleJiffOnly } =
    useSuggestions(opportunity);

  function renderRow(summary: ClientSummary): ReactElement {
    return <SuggestionRow key={summary.client.id} summary={summary} opportunity={opportunity} />;
  }

  return (
    <Section
      title="Suggested players"
      count={suggestedPlayers.length}
      action={<Chip label="JIFF only" isSelected={isJiffOnly} onPress={handleToggleJiffOnly} />}
    >
      {suggestedPlayers.length > 0 ? (
        <RowGroup>{suggestedPlayers.map(renderRow)}</RowGroup>
      ) : (
        <Card>
          <Text color="textSecondary">
            No other {isJiffOnly ? 'JIFF player' : 'player'} in this position is at a club of about
            this level.
          </Text>
        </Card>
      )}
      <CollapsibleGroup title="Free agents" players={freeAgents} renderRow={renderRow} />
      <CollapsibleGroup title="Level unknown" players={unknownLevelPlayers} renderRow={renderRow} />
    </Section>
  );
}
