import { readFileSync } from 'node:fs';

import type { CalendarDate } from '@openside/domain';
import Papa from 'papaparse';

import type { Transaction } from '../../../apps/api/src/db/database';

export interface DemoContext {
  transaction: Transaction;
  today: CalendarDate;
  /** Record ids by the name of the agent, competition or club, or by the client's last name. */
  idsByName: Map<string, string>;
}

export function getDemoId({ idsByName }: DemoContext, name: string | undefined): string {
  const id = idsByName.get(name ?? '');
  if (!id) throw new Error(`No demo record is named ${name}`);
  return id;
}

export function readDemoTable<Row>(fileName: string): Row[] {
  const text = readFileSync(new URL(fileName, import.meta.url), 'utf8');
  return Papa.parse<Row>(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}
