import { type Deadline, isInFinalYear, isMissingExtensionEnd } from '@openside/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type BadgeProps, TagList } from '@/components/primitives/badge';
import { useRecord } from '@/hooks/use-replica';
import { useToday } from '@/hooks/use-today';

interface DeadlineTagsProps {
  deadline: Deadline;
  marksFinalYear: boolean;
}

export function DeadlineTags({ deadline, marksFinalYear }: DeadlineTagsProps): ReactElement | null {
  const today = useToday();
  const nextClub = useRecord(
    'clubs',
    deadline.kind === 'contract_end' ? deadline.successor?.clubId : null,
  );
  const summary = 'summary' in deadline ? deadline.summary : undefined;

  const tags: BadgeProps[] = [];
  if (marksFinalYear && summary && isInFinalYear(summary.effectiveEndDate, today)) {
    tags.push({ label: 'Final year', tone: 'info' });
  }
  if (summary?.options.some(isMissingExtensionEnd)) {
    tags.push({ label: 'Needs new end date', tone: 'warning' });
  }
  if (nextClub) tags.push({ label: `Next: ${nextClub.name}`, tone: 'success' });
  if (deadline.kind === 'permit' && deadline.isRenewed) {
    tags.push({ label: 'Renewed', tone: 'success' });
  }

  if (tags.length === 0) return null;
  return (
    <View style={styles.container}>
      <TagList tags={tags} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 2 },
});
