import {
  addDays,
  type Client,
  clientInputSchema,
  getNextSeasonEnd,
  type JiffStatus,
  toCompactKey,
} from '@openside/domain';

import { insertRecord } from '../../../apps/api/src/db/records';
import { type DemoContext, getDemoId, readDemoTable } from './demo-context';
import { DEMO_AGENTS } from './logins';

interface PlayerRow {
  firstName: string;
  lastName: string;
  positions: string;
  nationality: string;
  age: number;
  heightCm: number;
  weightKg: number;
  jiffStatus: JiffStatus;
  club: string | null;
}

const STAFF_ROWS = [
  {
    type: 'coach',
    firstName: 'Gérard',
    lastName: 'Monteil',
    role: 'Forwards coach',
    club: 'US Montclair',
  },
  {
    type: 'coach',
    firstName: 'Amélie',
    lastName: 'Courtois',
    role: 'Head coach',
    club: 'SC Aubrelle',
  },
  {
    type: 'staff',
    firstName: 'Karim',
    lastName: 'Ziani',
    role: 'Fitness coach',
    club: 'FC Belleroche',
  },
  {
    type: 'staff',
    firstName: 'Lucie',
    lastName: 'Aymard',
    role: 'Video analyst',
    club: 'RC Port-Salin',
  },
];

const PERMIT_NATIONALITIES = ['AR', 'FJ', 'GE', 'NZ', 'SN', 'TO', 'WS', 'ZA'];

// Each value varies with the player's row index, so that the data is the same on every run.

async function seedContract(
  context: DemoContext,
  client: Client,
  clubId: string,
  index: number,
): Promise<void> {
  const { transaction, today } = context;
  const seasonEndYear = Number(getNextSeasonEnd(addDays(today, 90)).slice(0, 4));
  const endYear = seasonEndYear + (index % 4);
  const isShortTerm = index % 13 === 3;
  const startDate = `${seasonEndYear - 2 - (index % 2)}-07-01`;
  const {
    record: { id: contractId },
  } = await insertRecord(transaction, 'contracts', {
    clientId: client.id,
    clubId,
    startDate,
    guaranteedEndDate: isShortTerm ? addDays(today, 18 + 2 * index) : `${endYear}-06-30`,
    salary: 48_000 + ((index * 37) % 24) * 9_000,
    currency: 'EUR',
    reminderLeadDays: 30,
    status: 'active',
  });
  await insertRecord(transaction, 'careerEntries', {
    clientId: client.id,
    clubId,
    from: startDate,
    appearances: 14 + ((index * 7) % 45),
  });
  if (isShortTerm) return;

  if (index % 4 === 0) {
    await insertRecord(transaction, 'options', {
      contractId,
      kind: 'extension',
      party: index % 8 === 0 ? 'club' : 'player',
      decisionDeadline: index < 12 ? addDays(today, 5 + 5 * index) : `${endYear}-05-31`,
      extendsTo: `${endYear + 1}-06-30`,
      decision: index < 32 ? 'pending' : 'exercised',
    });
  }
  if (index % 12 === 5) {
    await insertRecord(transaction, 'exits', {
      contractId,
      deadline: addDays(today, 4 * index - 22),
      condition: 'Free to leave for a first-division club on written notice.',
      decision: 'pending',
    });
  }
}

async function seedBackground(context: DemoContext, client: Client, index: number): Promise<void> {
  const { transaction, today } = context;
  const clientId = client.id;
  const year = Number(today.slice(0, 4));
  const isRugbyPlayer = client.jiffStatus !== 'unknown';

  await insertRecord(transaction, 'careerEntries', {
    clientId,
    clubId: getDemoId(context, isRugbyPlayer ? 'AS Saint-Orens-du-Lac' : 'Racing Val-de-Loire'),
    from: `${year - 5}-07-01`,
    to: `${year - 3}-06-30`,
    appearances: 9 + ((index * 11) % 38),
  });
  for (const code of client.nationality) {
    const status = code !== 'FR' && client.nationality.length === 1 ? 'capped' : 'eligible';
    await insertRecord(transaction, 'eligibilities', {
      clientId,
      country: code === 'GB' ? 'GB-ENG' : code,
      status,
    });
  }
  if (client.nationality.every((code) => PERMIT_NATIONALITIES.includes(code))) {
    const expiryDate = addDays(today, 21 * index - 45);
    await insertRecord(transaction, 'permits', {
      clientId,
      kind: index % 3 === 0 ? 'visa' : 'work_permit',
      country: 'FR',
      number: `FR-${4_810_200 + index * 137}`,
      issueDate: addDays(expiryDate, -1461),
      expiryDate,
      reminderLeadDays: 120,
    });
  }
}

async function insertClient(context: DemoContext, values: object, index: number): Promise<Client> {
  const input = clientInputSchema.parse(values);
  const { record } = await insertRecord(context.transaction, 'clients', {
    ...input,
    ownerAgentId: getDemoId(context, DEMO_AGENTS[index % DEMO_AGENTS.length]?.name),
    // 06 39 98 is a range that France reserves for fiction.
    phone: `+33 6 39 98 ${10 + index} ${99 - index}`,
    email: `${toCompactKey(input.lastName)}@mail.example`,
    mandateEndDate: addDays(context.today, 20 + ((index * 53 + 200) % 700)),
  });
  context.idsByName.set(record.lastName, record.id);
  return record;
}

export async function seedClients(context: DemoContext): Promise<void> {
  for (const [index, row] of readDemoTable<PlayerRow>('clients.csv').entries()) {
    const values = {
      ...row,
      positions: row.positions.split(' '),
      nationality: row.nationality.split(' '),
      birthDate: addDays(context.today, -(row.age * 366 + ((index * 41) % 300))),
      currentClubId: row.club && getDemoId(context, row.club),
    };
    const client = await insertClient(context, values, index);
    await seedBackground(context, client, index);
    if (client.currentClubId) await seedContract(context, client, client.currentClubId, index);
  }
  for (const [index, { role, club, ...row }] of STAFF_ROWS.entries()) {
    await insertClient(
      context,
      { ...row, positions: [role], nationality: ['FR'], currentClubId: getDemoId(context, club) },
      index,
    );
  }
}
