import { idSchema, type Page, timestampSchema } from '@openside/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });
export const noContentResponse = { 204: z.undefined() };

export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(500).default(50),
});
export const clientPageQuerySchema = pageQuerySchema.extend({ clientId: idSchema.optional() });

const requestedIdSchema = z.object({ id: idSchema.optional() });
const versionSchema = z.object({ updatedAt: timestampSchema });

export type CreateBody<Input> = Input & z.output<typeof requestedIdSchema>;
export type UpdateBody<Input> = Input & z.output<typeof versionSchema>;

interface RecordSchemas<Input, Stored, Query> {
  list: { querystring: z.ZodType<Query>; response: { 200: z.ZodType<Page<Stored>> } };
  read: { params: typeof idParamsSchema; response: { 200: z.ZodType<Stored> } };
  create: { body: z.ZodType<CreateBody<Input>>; response: Record<200 | 201, z.ZodType<Stored>> };
  update: {
    params: typeof idParamsSchema;
    body: z.ZodType<UpdateBody<Input>>;
    response: { 200: z.ZodType<Stored> };
  };
  remove: { params: typeof idParamsSchema; response: typeof noContentResponse };
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds the request and response schemas of the five routes that every record type has. */
export function createRecordSchemas<Input, Stored, Query>(
  inputSchema: z.ZodType<Input>,
  recordSchema: z.ZodType<Stored>,
  querySchema: z.ZodType<Query>,
): RecordSchemas<Input, Stored, Query> {
  const response = { 200: recordSchema };
  return {
    list: { querystring: querySchema, response: { 200: createPageSchema(recordSchema) } },
    read: { params: idParamsSchema, response },
    create: {
      body: inputSchema.and(requestedIdSchema),
      response: { ...response, 201: recordSchema },
    },
    update: { params: idParamsSchema, body: inputSchema.and(versionSchema), response },
    remove: { params: idParamsSchema, response: noContentResponse },
  };
}
