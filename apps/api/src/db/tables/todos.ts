import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { clients } from './clients';
import { recordColumns } from './columns';
import { agents } from './team';

export const todos = pgTable(
  'todos',
  {
    ...recordColumns,
    agentId: uuid()
      .notNull()
      .references(() => agents.id),
    text: text().notNull(),
    dueDate: date(),
    clientId: uuid().references(() => clients.id),
    done: boolean().notNull(),
  },
  (table) => [index('todos_agent_index').on(table.agentId)],
);
