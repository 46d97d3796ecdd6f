import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Section } from '@/components/primitives/section';
import { Text } from '@/components/primitives/text';
import { useSubmittedPlayers } from '@/hooks/market/use-submissions';
import { getClubLabel } from '@/utils/client-labels';

import { PagedRowGroup } from './paged-row-group';
import { SubmissionRow } from './submission-row';

export function SubmissionSection({ opportunityId }: { opportunityId: string }): ReactElement {
  const navigation = useNavigation();
  const players = useSubmittedPlayers(opportunityId);

  return (
    <Section title="Players put forward" count={players.length}>
      {players.length > 0 ? (
        <PagedRowGroup
          items={players}
          renderRow={({ submission, summary }) => (
            <SubmissionRow
              key={submission.id}
              submission={submission}
              title={summary.name}
              subtitle={getClubLabel(summary)}
              leading={<Avatar name={summary.name} />}
              trailing={summary.client.archived && <Badge label="Archived" tone="warning" />}
              accessibilityHint="Logs the club’s answer"
              onPress={() => navigation.navigate('AnswerEditor', { submissionId: submission.id })}
            />
          )}
        />
      ) : (
        <Card>
          <Text color="textSecondary">
            Nobody yet. The players that you put forward appear here with the club’s answers.
          </Text>
        </Card>
      )}
    </Section>
  );
}
