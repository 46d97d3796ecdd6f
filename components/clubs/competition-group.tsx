import { getCountryName } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/primitives/badge';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { SettingsRow } from '@/components/settings/settings-row';
import { useCompetitionSummaries } from '@/hooks/clubs/use-competition-summaries';
import { useVisibleItems } from '@/hooks/use-visible-items';
import { formatCount, formatNumber, joinDetails } from '@/utils/format';

const INITIAL_ROW_COUNT = 6;

export function CompetitionGroup(): ReactElement {
  const navigation = useNavigation();
  const { visibleItems, hiddenCount, showMore } = useVisibleItems(
    useCompetitionSummaries(),
    INITIAL_ROW_COUNT,
  );

  return (
    <Section title="Competitions" variant="groupLabel">
      <RowGroup>
        {visibleItems.map(({ competition: { id, name, country, level }, clubCount }) => (
          <SettingsRow
            key={id}
            icon="trophy"
            title={name}
            subtitle={joinDetails(getCountryName(country), formatCount(clubCount, 'club'))}
            trailing={<Badge label={`Level ${level}`} />}
            onPress={() => navigation.navigate('CompetitionEditor', { competitionId: id })}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={`Show more (${formatNumber(hiddenCount)})`}
            titleColor="textSecondary"
            hasChevron={false}
            onPress={showMore}
          />
        )}
        <SettingsRow
          icon="add"
          title="Add a competition"
          requiresConnection
          onPress={() => navigation.navigate('CompetitionEditor', {})}
        />
      </RowGroup>
    </Section>
  );
}
