/**
 * Creates records through the REST API. A required parent that the overrides omit is created too.
 * `sendRequest(method, path, body)` resolves to `{ status, body }`.
 */
export function createRecordFactory(sendRequest) {
  async function createRecord(path, values) {
    const { status, body } = await sendRequest('POST', path, values);
    if (status !== 201) throw new Error(`POST ${path} returned ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  async function resolveClientId(overrides) {
    return overrides.clientId ?? (await factory.createClient()).id;
  }

  async function resolveClubId(overrides) {
    return overrides.clubId ?? (await factory.createClub()).id;
  }

  const factory = {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: (path) => sendRequest('DELETE', path),
    getItems: async (path) => (await sendRequest('GET', path)).body.items,
    createRecord,
    createCompetition: (overrides = {}) =>
      createRecord('/competitions', { name: 'Élite', country: 'FR', level: 1, ...overrides }),
    createClub: (overrides = {}) =>
      createRecord('/clubs', { name: 'Stade Valmontois', country: 'FR', ...overrides }),
    createClient: (overrides = {}) =>
      createRecord('/clients', {
        type: 'player',
        firstName: 'Léo',
        lastName: 'Barrère',
        ...overrides,
      }),
    createContract: async (overrides = {}) =>
      createRecord('/contracts', {
        clientId: await resolveClientId(overrides),
        clubId: await resolveClubId(overrides),
        startDate: '2023-07-01',
        guaranteedEndDate: '2025-06-30',
        ...overrides,
      }),
    createPermit: async (overrides = {}) =>
      createRecord('/permits', {
        clientId: await resolveClientId(overrides),
        kind: 'work_permit',
        country: 'FR',
        number: 'WP-1042',
        issueDate: '2024-01-01',
        expiryDate: '2025-12-31',
        ...overrides,
      }),
    createNote: (overrides = {}) =>
      createRecord('/notes', { body: 'Called the coach', ...overrides }),
    createTodo: (overrides = {}) => createRecord('/todos', { text: 'Call the club', ...overrides }),
    createOpportunity: async (overrides = {}) =>
      createRecord('/opportunities', {
        clubId: await resolveClubId(overrides),
        position: 'HOOKER',
        ...overrides,
      }),
    createSubmission: async (overrides = {}) =>
      createRecord('/submissions', {
        clientId: await resolveClientId(overrides),
        opportunityId: overrides.opportunityId ?? (await factory.createOpportunity()).id,
        ...overrides,
      }),
    createList: async (overrides = {}) =>
      createRecord('/lists', {
        clubId: await resolveClubId(overrides),
        name: 'Hookers',
        ...overrides,
      }),
    reloadList: async ({ id }) => (await factory.get(`/lists/${id}`)).body,
    updateSubmission: async (submission, changes) =>
      (await factory.put(`/submissions/${submission.id}`, { ...submission, ...changes })).body,
  };
  return factory;
}
