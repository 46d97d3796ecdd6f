import type { Transaction } from '../../db/database';
import { submissions } from '../../db/tables';

export async function insertSubmissions(
  transaction: Transaction,
  opportunityId: string,
  clientIds: string[],
): Promise<void> {
  await transaction
    .insert(submissions)
    .values(
      clientIds.map((clientId) => ({ opportunityId, clientId, status: 'put_forward' as const })),
    );
}
