import { createInvite } from '../../src/modules/team/invite-service';
import { TEST_PASSWORD } from '../constants';
import { encodeMultipart } from './request-arbitrary';

const TOKEN_PATTERN = /[\w-]{40,}/;

async function createRecords(server, admin) {
  const { id: competitionId } = await admin.createCompetition();
  const { id: clubId } = await admin.createClub({ competitionId });
  const { id: clientId } = await admin.createClient({ currentClubId: clubId });
  const { id: opportunityId } = await admin.createOpportunity({ clubId });
  const { id: listId } = await admin.createList({ clubId, opportunityId });
  const { contentType, payload } = encodeMultipart({ file: '%PDF-1.7\n%%EOF\n' });

  await Promise.all([
    admin.createContract({
      clientId,
      clubId,
      options: [{ kind: 'extension', party: 'club', decisionDeadline: '2025-05-01' }],
      exits: [{ deadline: '2025-04-01', condition: 'Relegation' }],
    }),
    admin.createRecord('/eligibilities', { clientId, country: 'FR', status: 'eligible' }),
    admin.createRecord('/career-entries', { clientId, clubId, from: '2020-07-01' }),
    admin.createPermit({ clientId }),
    admin.createNote({ clientId }),
    admin.createTodo({ clientId }),
    admin.createSubmission({ clientId, opportunityId }),
    server.app.inject({
      method: 'POST',
      url: `/clients/${clientId}/documents`,
      headers: { authorization: `Bearer ${admin.sessionToken}`, 'content-type': contentType },
      payload,
    }),
  ]);
  await admin.post(`/lists/${listId}/entries`, { clientIds: [clientId] });
}

/** Resolves to undefined when the session of `agent` has ended. */
async function readRecords(agent) {
  return (await agent.get('/sync')).body.records;
}

/** Returns a URL that contains the token that routes under `resourceName` take. */
async function createTokenUrl(server, admin, records, resourceName) {
  if (resourceName.startsWith('invite')) {
    const invite = { email: 'noa@atlas.example', isAdmin: false, invitedBy: admin.agent.id };
    return (await createInvite(server, invite)).inviteUrl;
  }
  const response = resourceName.startsWith('document')
    ? await admin.get(`/documents/${records.documents[0].id}/link`)
    : await admin.post(`/lists/${records.lists[0].id}/links`);
  return response.body.url;
}

async function createFixtures(server, resourceName) {
  const [admin, colleague] = await Promise.all([server.createAdmin(), server.createAgent()]);
  await createRecords(server, admin);
  const records = await readRecords(admin);
  const allRecords = Object.values(records).flat();
  const targetId = resourceName === 'agents' ? colleague.agent.id : records[resourceName]?.[0].id;
  const tokenUrl = await createTokenUrl(server, admin, records, resourceName);
  const sharedValues = {
    ...Object.assign({}, ...allRecords),
    clientIds: [records.clients[0].id],
    email: resourceName === 'invites' ? 'ines@atlas.example' : admin.agent.email,
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
    newPassword: TEST_PASSWORD,
    token: TOKEN_PATTERN.exec(tokenUrl)?.[0],
  };

  return { admin, targetId, sharedValues, recordIds: allRecords.map(({ id }) => id) };
}

/**
 * Returns a function that reads the current valid inputs of the routes under `/${pathSegment}`.
 * It creates one record of each collection first, and again after a request ended the session.
 */
export function createFixtureLoader(server, pathSegment) {
  const resourceName = pathSegment.replace(/-(\w)/, (_match, letter) => letter.toUpperCase());
  let fixtures;

  return async function loadFixtures() {
    const records = fixtures && (await readRecords(fixtures.admin));
    if (!records) {
      if (fixtures) await server.resetState();
      fixtures = await createFixtures(server, resourceName);
      return loadFixtures();
    }
    const { admin, targetId, sharedValues, recordIds } = fixtures;
    const target = records[resourceName]?.find(({ id }) => id === targetId);
    return {
      sessionToken: admin.sessionToken,
      knownValues: { ...sharedValues, ...target },
      recordIds,
    };
  };
}
