import { type FeedKind, getClientName, getPositionLabel } from '@openside/domain';
import type { ReactElement } from 'react';

import { Byline } from '@/components/notes/byline';
import { Badge } from '@/components/primitives/badge';
import { PressableCard } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { SUBMISSION_STATUS_LABELS, SUBMISSION_STATUS_TONES } from '@/constants/labels/market';
import type { FeedEntry } from '@/hooks/feed/use-feed';
import { joinDetails } from '@/utils/format';

const KIND_LABELS: Record<FeedKind, string> = {
  note: 'Note',
  list_opened: 'List opened',
  club_answer: 'Club answer',
};

interface FeedCardProps {
  entry: FeedEntry;
  onPress(entry: FeedEntry): void;
}

export function FeedCard({ entry, onPress }: FeedCardProps): ReactElement {
  const { item, authorName, client, club, list, note, opportunity } = entry;
  const clubLine = joinDetails(club?.name, opportunity && getPositionLabel(opportunity.position));
  const [title, subtitle] = [list?.name, client && getClientName(client), clubLine].filter(Boolean);
  const body = note?.body ?? item.answerComment;

  return (
    <PressableCard onPress={() => onPress(entry)}>
      <Byline authorName={authorName} timestamp={item.createdAt}>
        <Badge
          variant="tag"
          label={KIND_LABELS[item.kind]}
          tone={item.kind === 'note' ? 'neutral' : 'info'}
        />
      </Byline>
      <Row>
        <Column fill>
          {title ? (
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="subtitle" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {client?.archived && <Badge label="Archived" tone="warning" />}
        {item.answerStatus && (
          <Badge
            label={SUBMISSION_STATUS_LABELS[item.answerStatus]}
            tone={SUBMISSION_STATUS_TONES[item.answerStatus]}
          />
        )}
      </Row>
      {body ? <Text numberOfLines={5}>{body}</Text> : null}
    </PressableCard>
  );
}
