import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  MAX_TEXT_LENGTH,
  optionalCalendarDateSchema,
  optionalIdSchema,
  recordFields,
} from '../common';

export const todoInputSchema = z.object({
  text: createTextSchema(MAX_TEXT_LENGTH).min(1, 'Describe the to-do'),
  dueDate: optionalCalendarDateSchema,
  clientId: optionalIdSchema,
  done: z.boolean().default(false),
});
export type TodoInput = z.output<typeof todoInputSchema>;

export const todoSchema = todoInputSchema.extend({ ...recordFields, agentId: idSchema });
export type Todo = z.output<typeof todoSchema>;
