import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2025-01-01T00:00:00.000Z';

function createBuilder(defaults) {
  return (overrides = {}) => ({
    id: randomUUID(),
    updatedAt: TIMESTAMP,
    ...defaults,
    ...overrides,
  });
}

export const buildClient = createBuilder({
  type: 'player',
  firstName: 'Léo',
  lastName: 'Barrère',
  birthDate: null,
  nationality: [],
  positions: [],
  currentClubId: null,
  ownerAgentId: randomUUID(),
  jiffStatus: 'unknown',
  archived: false,
  phone: null,
  email: null,
  heightCm: null,
  weightKg: null,
  mandateEndDate: null,
});

export const buildClub = createBuilder({
  name: 'Stade Valmontois',
  country: 'FR',
  competitionId: null,
  contactName: null,
  contactEmail: null,
  contactPhone: null,
});

export const buildContract = createBuilder({
  clientId: randomUUID(),
  clubId: randomUUID(),
  startDate: '2023-07-01',
  guaranteedEndDate: '2025-06-30',
  salary: null,
  currency: null,
  reminderLeadDays: 30,
  status: 'active',
});

export const buildOption = createBuilder({
  contractId: randomUUID(),
  kind: 'extension',
  party: 'club',
  decisionDeadline: '2025-05-01',
  extendsTo: null,
  decision: 'pending',
});

export const buildExit = createBuilder({
  contractId: randomUUID(),
  deadline: '2025-05-01',
  condition: 'Relegation',
  decision: 'pending',
});

export const buildPermit = createBuilder({
  clientId: randomUUID(),
  kind: 'work_permit',
  country: 'FR',
  number: 'WP-1042',
  issueDate: '2024-01-01',
  expiryDate: '2025-12-31',
  reminderLeadDays: 60,
});

export const buildOpportunity = createBuilder({
  clubId: randomUUID(),
  position: 'HOOKER',
  minLevel: 2,
  maxLevel: 2,
  deadline: null,
  requirements: '',
  status: 'open',
});

export const buildNote = createBuilder({
  clientId: null,
  opportunityId: null,
  authorId: randomUUID(),
  body: 'Called the coach',
  createdAt: TIMESTAMP,
});
