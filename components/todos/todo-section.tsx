import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/button';
import { Icon, IconTile } from '@/components/primitives/icon';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { type TodoItem, useTodos } from '@/hooks/todos/use-todos';
import { type Disclosure, useDisclosure } from '@/hooks/use-disclosure';
import { useVisibleItems } from '@/hooks/use-visible-items';

import { TodoRow } from './todo-row';

const INITIAL_DONE_COUNT = 10;

function GroupHeader({ title, group }: { title: string; group: Disclosure }): ReactElement {
  return (
    <ListRow
      title={title}
      titleColor="textSecondary"
      aria-expanded={group.isOpen}
      trailing={
        <Icon name={group.isOpen ? 'chevron-up' : 'chevron-down'} size="sm" color="textSecondary" />
      }
      hasChevron={false}
      onPress={group.handleToggle}
    />
  );
}

interface TodoSectionProps {
  /** True when a deadline of one of the agent's own clients is today or overdue. */
  hasDeadlineDue: boolean;
}

export function TodoSection({ hasDeadlineDue }: TodoSectionProps): ReactElement {
  const navigation = useNavigation();
  const { dueItems, laterItems, doneItems, toggleTodo } = useTodos();
  const later = useDisclosure();
  const done = useDisclosure();
  const donePage = useVisibleItems(doneItems, INITIAL_DONE_COUNT);

  function renderRow(item: TodoItem): ReactElement {
    return <TodoRow key={item.record.id} item={item} onToggle={toggleTodo} />;
  }

  return (
    <Section
      title="To-dos"
      count={dueItems.length}
      action={
        <Button
          label="Add to-do"
          icon="add"
          variant="secondary"
          compact
          onPress={() => navigation.navigate('TodoEditor', {})}
        />
      }
    >
      <RowGroup>
        {dueItems.map(renderRow)}
        {dueItems.length === 0 &&
          (hasDeadlineDue ? (
            <ListRow
              title="No to-dos today"
              subtitle="A deadline of one of your clients needs you below."
              leading={<IconTile name="alert-circle-outline" tone="warning" />}
            />
          ) : (
            <ListRow
              title="Nothing due today"
              subtitle="Your to-dos and your clients’ deadlines appear here."
              leading={<IconTile name="checkmark-done-outline" tone="success" />}
            />
          ))}
        {laterItems.length > 0 && (
          <GroupHeader title={`Later (${laterItems.length})`} group={later} />
        )}
        {later.isOpen && laterItems.map(renderRow)}
        {doneItems.length > 0 && <GroupHeader title={`Done (${doneItems.length})`} group={done} />}
        {done.isOpen && donePage.visibleItems.map(renderRow)}
        {done.isOpen && donePage.hiddenCount > 0 && (
          <Button label="Show more" variant="plain" compact onPress={donePage.showMore} />
        )}
      </RowGroup>
    </Section>
  );
}
