import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/button';
import { Icon, IconTile } from '@/components/primitives/icon';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { type TodoItem, useTodos } from '@/hooks/todos/use-todos';
import { useDisclosure } from '@/hooks/use-disclosure';

import { TodoRow } from './todo-row';

interface TodoSectionProps {
  /** True when a deadline of one of the agent's own clients is today or overdue. */
  hasDeadlineDue: boolean;
}

export function TodoSection({ hasDeadlineDue }: TodoSectionProps): ReactElement {
  const navigation = useNavigation();
  const { dueItems, laterItems, completeTodo } = useTodos();
  const later = useDisclosure();

  function renderRow(item: TodoItem): ReactElement {
    return <TodoRow key={item.record.id} item={item} onComplete={completeTodo} />;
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
          <ListRow
            title={`Later (${laterItems.length})`}
            titleColor="textSecondary"
            aria-expanded={later.isOpen}
            trailing={
              <Icon
                name={later.isOpen ? 'chevron-up' : 'chevron-down'}
                size="sm"
                color="textSecondary"
              />
            }
            hasChevron={false}
            onPress={later.handleToggle}
          />
        )}
        {later.isOpen && laterItems.map(renderRow)}
      </RowGroup>
    </Section>
  );
}
