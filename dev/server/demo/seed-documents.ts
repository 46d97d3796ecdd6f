import { type Client, getClientName } from '@openside/domain';

import { findRecords } from '../../../apps/api/src/db/records';
import type { Dependencies } from '../../../apps/api/src/dependencies';
import { createDocument } from '../../../apps/api/src/modules/documents/service';
import { buildPdf } from './build-pdf';
import { DEMO_AGENCY_NAME } from './logins';

const CLIENT_LAST_NAMES = ['Barrère', 'Cazenave', 'Lomidani', 'Naivakula'];

function buildAgreementPdf(client: Client): Buffer {
  const clientName = getClientName(client);
  return buildPdf([
    [
      'Representation agreement',
      `Between ${DEMO_AGENCY_NAME} (the Agency) and ${clientName} (the Player).`,
      '1. The Agency represents the Player in negotiations with clubs.',
      '2. The Agency tells the Player of every offer within two working days.',
      '3. No contract is signed without the written consent of the Player.',
    ],
    ['Signatures', `For the Agency: ${DEMO_AGENCY_NAME}`, `The Player: ${clientName}`],
  ]);
}

export async function seedDocuments(dependencies: Dependencies): Promise<void> {
  const clients = await findRecords(dependencies.database.reader, 'clients');
  for (const client of clients.filter(({ lastName }) => CLIENT_LAST_NAMES.includes(lastName))) {
    const values = { clientId: client.id, uploadedBy: client.ownerAgentId };
    await createDocument(dependencies, values, async (writeContent) => ({
      ...(await writeContent(buildAgreementPdf(client))),
      title: 'Representation agreement.pdf',
    }));
  }
}
