import type { FastifyReply } from 'fastify';

import type { InsertResult } from '../db/records';

/** Sends 201 for a new record, and 200 for one that an earlier request stored. */
export function sendInsertResult(
  reply: FastifyReply,
  { record, isCreated }: InsertResult<object>,
): FastifyReply {
  return reply.code(isCreated ? 201 : 200).send(record);
}
