import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MineChip } from '@/components/contracts/mine-chip';
import { FeedPane } from '@/components/feed/feed-pane';
import { ListControls } from '@/components/layout/scroll-body';
import { TabScreen } from '@/components/layout/tab-screen';
import { SegmentedControl } from '@/components/primitives/segmented-control';
import { Column, Row } from '@/components/primitives/stack';
import { AgendaPane } from '@/components/today/agenda-pane';
import { useLayout } from '@/hooks/use-layout';
import { useToday } from '@/hooks/use-today';
import { toChoices } from '@/utils/choices';

const PANE_LABELS = { agenda: 'Agenda', feed: 'Feed' };

export function TodayScreen(): ReactElement {
  const today = useToday();
  const { isTablet, gutter } = useLayout();
  const [phonePane, setPhonePane] = useState<keyof typeof PANE_LABELS>('agenda');
  const showsAgenda = isTablet || phonePane === 'agenda';
  const showsFeed = isTablet || phonePane === 'feed';

  return (
    <TabScreen
      title="Today"
      subtitle={dayjs(today).format('dddd D MMM YYYY')}
      actions={showsAgenda && <MineChip />}
    >
      {!isTablet && (
        <ListControls>
          <SegmentedControl
            segments={toChoices(PANE_LABELS)}
            value={phonePane}
            onChange={setPhonePane}
          />
        </ListControls>
      )}
      <Row fill gap="none" align="stretch">
        <Column style={[styles.agenda, !showsAgenda && styles.hidden]}>
          <AgendaPane />
        </Column>
        {/* Unmounted rather than hidden: under `display: none` a FlashList measures its rows as 0. */}
        {showsFeed && (
          <Column fill style={isTablet && { marginLeft: -gutter }}>
            <FeedPane />
          </Column>
        )}
      </Row>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  agenda: { flex: 1.15 },
  hidden: { display: 'none' },
});
