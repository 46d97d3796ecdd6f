import {
  addDays,
  DAY_MS,
  type ListStatus,
  MINUTE_MS,
  type SubmissionStatus,
} from '@openside/domain';

import { insertRecord, updateRecord } from '../../../apps/api/src/db/records';
import { addMilliseconds } from '../../../apps/api/src/lib/clock';
import { createList, recordListEvent } from '../../../apps/api/src/modules/lists/service';
import { createOpportunity } from '../../../apps/api/src/modules/market/opportunity-service';
import { createSubmission } from '../../../apps/api/src/modules/market/submission-service';
import { createNote } from '../../../apps/api/src/modules/notes/service';
import { type DemoContext, getDemoId } from './demo-context';
import { DEMO_AGENTS } from './logins';

const EVENT_INTERVAL_MS = 137 * MINUTE_MS;

interface DemoOpportunity {
  club: string;
  position: string;
  deadlineInDays: number;
  requirements: string;
  submissions: { client: string; status: SubmissionStatus; comment?: string }[];
  list?: { name: string; status: ListStatus };
  note: { author: string; client: string; body: string };
}

const OPPORTUNITIES: DemoOpportunity[] = [
  {
    club: 'SC Aubrelle',
    position: 'SCRUM_HALF',
    deadlineInDays: -12,
    requirements: 'Medical joker until the end of the season.',
    submissions: [
      { client: 'Lestrade', status: 'rejected', comment: 'We have promoted from the academy.' },
    ],
    note: {
      author: 'Tom Hartley',
      client: 'Cazenave',
      body: 'Back in full training after the ankle. Expected to start next weekend.',
    },
  },
  {
    club: 'FC Belleroche',
    position: 'CB',
    deadlineInDays: 24,
    requirements: 'Left-footed, under 25, comfortable in a high line.',
    submissions: [],
    note: {
      author: 'Inès Belkacem',
      client: 'Lomidani',
      body: 'The préfecture has the renewal file. Waiting for the receipt so that he can keep playing.',
    },
  },
  {
    club: 'Wexcombe RFC',
    position: 'LOCK',
    deadlineInDays: 41,
    requirements: 'Line-out caller, 198 cm or more. Two-year deal.',
    submissions: [
      { client: 'Penhale', status: 'put_forward' },
      { client: 'Ferrière', status: 'put_forward' },
    ],
    list: { name: 'Locks for Wexcombe', status: 'draft' },
    note: {
      author: 'Claire Vidal',
      client: 'Naivakula',
      body: 'Wants to stay in the south for his family. Open to a two-year extension.',
    },
  },
  {
    club: 'Union Garonnaise',
    position: 'HOOKER',
    deadlineInDays: 15,
    requirements: 'JIFF only. Second choice with a route to starting.',
    submissions: [
      { client: 'Barrère', status: 'put_forward' },
      { client: 'Soulié', status: 'no_answer' },
    ],
    list: { name: 'JIFF hookers', status: 'opened' },
    note: {
      author: 'Tom Hartley',
      client: 'Barrère',
      body: 'Montclair’s president says that they will decide on the option after Saturday’s match.',
    },
  },
  {
    club: 'CA Roquebelle',
    position: 'TIGHTHEAD_PROP',
    deadlineInDays: 6,
    requirements: 'Strong scrummager for next season, JIFF preferred. Up to €110,000 with housing.',
    submissions: [
      { client: 'Peyroux', status: 'rejected', comment: 'Looking for a younger profile.' },
      {
        client: 'Larrieu',
        status: 'interested',
        comment: 'Send us his last three matches. We would like to meet next week.',
      },
    ],
    list: { name: 'Tightheads for next season', status: 'answered' },
    note: {
      author: 'Claire Vidal',
      client: 'Larrieu',
      body: 'Keen on Roquebelle. Free to travel on Tuesday or Wednesday.',
    },
  },
];

const TODOS = [
  { text: 'Send match footage to Roquebelle', dueInDays: 0, client: 'Larrieu' },
  { text: 'Chase the permit receipt', dueInDays: -1, client: 'Lomidani' },
  { text: 'Prepare the extension proposal', dueInDays: 4, client: 'Naivakula' },
];

async function seedOpportunity(
  context: DemoContext,
  demo: DemoOpportunity,
  getNextTimestamp: () => string,
): Promise<void> {
  const { transaction, today } = context;
  const clubId = getDemoId(context, demo.club);
  const agentId = getDemoId(context, demo.note.author);
  const {
    record: { id: opportunityId },
  } = await createOpportunity(transaction, {
    clubId,
    position: demo.position,
    deadline: addDays(today, demo.deadlineInDays),
    requirements: demo.requirements,
    status: 'open',
  });

  for (const { client, status, comment = null } of demo.submissions) {
    const values = {
      opportunityId,
      clientId: getDemoId(context, client),
      status,
      clubComment: comment,
    };
    await createSubmission(transaction, values, { agentId, timestamp: getNextTimestamp() });
  }
  if (demo.list) {
    const origin = { agentId: null, timestamp: getNextTimestamp() };
    const { record: list } = await createList(
      transaction,
      { clubId, opportunityId, name: demo.list.name, status: 'draft' },
      origin,
    );
    for (const [order, { client }] of demo.submissions.entries()) {
      await insertRecord(transaction, 'entries', {
        listId: list.id,
        clientId: getDemoId(context, client),
        order,
      });
    }
    await recordListEvent(transaction, list, demo.list.status, origin);
  }
  if (demo.deadlineInDays < 0) {
    await updateRecord(transaction, 'opportunities', opportunityId, { status: 'closed' });
  }

  const note = {
    clientId: getDemoId(context, demo.note.client),
    opportunityId: null,
    body: demo.note.body,
  };
  await createNote(transaction, note, { agentId, timestamp: getNextTimestamp() });
}

/** Seeds the market, lists, notes and to-dos, with feed events spread over the last two days. */
export async function seedActivity(context: DemoContext, now: string): Promise<void> {
  let timestamp = addMilliseconds(now, -2 * DAY_MS);
  for (const opportunity of OPPORTUNITIES) {
    await seedOpportunity(
      context,
      opportunity,
      () => (timestamp = addMilliseconds(timestamp, EVENT_INTERVAL_MS)),
    );
  }
  for (const { name } of DEMO_AGENTS) {
    for (const { text, dueInDays, client } of TODOS) {
      await insertRecord(context.transaction, 'todos', {
        agentId: getDemoId(context, name),
        text,
        dueDate: addDays(context.today, dueInDays),
        clientId: getDemoId(context, client),
        done: false,
      });
    }
  }
}
