import { type CalendarDate, type ClientSummary, formatDate } from '@openside/domain';

export function getClubLabel({ client, club }: Pick<ClientSummary, 'client' | 'club'>): string {
  return club?.name ?? (client.type === 'player' ? 'Free agent' : 'No club');
}

export function getContractEndLabel(contractEnd: CalendarDate, today: CalendarDate): string {
  return `${contractEnd < today ? 'Ended' : 'Until'} ${formatDate(contractEnd)}`;
}
