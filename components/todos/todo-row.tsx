import { formatDate, getClientName, type Todo } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { CheckMark } from '@/components/primitives/check-mark';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { TodoItem } from '@/hooks/todos/use-todos';
import { useRecord } from '@/hooks/use-replica';
import { useToday } from '@/hooks/use-today';
import { joinDetails } from '@/utils/format';

interface TodoRowProps {
  item: TodoItem;
  onToggle(todo: Todo): unknown;
}

export function TodoRow({
  item: { record: todo, isPending },
  onToggle,
}: TodoRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const client = useRecord('clients', todo.clientId);
  const isOverdue = !todo.done && todo.dueDate !== null && todo.dueDate < today;
  const details = joinDetails(
    todo.dueDate !== null && todo.dueDate > today && formatDate(todo.dueDate),
    client && getClientName(client),
  );

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={todo.done}
        aria-label={todo.text}
        onPress={() => onToggle(todo)}
      >
        <CheckMark isChecked={todo.done} />
      </Touchable>
      <Touchable
        accessibilityHint="Edits the to-do"
        style={styles.content}
        onPress={() => navigation.navigate('TodoEditor', { todoId: todo.id })}
      >
        <Text color={todo.done ? 'textSecondary' : 'textPrimary'} numberOfLines={3}>
          {todo.text}
        </Text>
        <Row gap="xs" wrap>
          {isPending && <Badge variant="tag" label="Pending" tone="warning" />}
          {isOverdue && <Badge variant="tag" label="Overdue" tone="error" />}
          {details !== '' && (
            <Text variant="subtitle" color="textSecondary" numberOfLines={2}>
              {details}
            </Text>
          )}
          {client?.archived && <Badge variant="tag" label="Archived" tone="warning" />}
        </Row>
      </Touchable>
      {client && (
        <Touchable
          aria-label={`Open ${getClientName(client)}`}
          style={styles.clientButton}
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        >
          <Avatar name={getClientName(client)} size={32} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.sm, paddingVertical: 10 },
  content: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  clientButton: { padding: (MIN_TOUCH_SIZE - 32) / 2 },
});
