import type {
  Client,
  Club,
  ClubList,
  FeedItem,
  Note,
  Opportunity,
  Replica,
} from '@openside/domain';

/** A feed item with the records that it refers to. */
export interface FeedEntry {
  item: FeedItem;
  /** The agent's name, or the club's when it acted through its link. */
  authorName: string;
  client?: Client;
  club?: Club;
  list?: ClubList;
  note?: Note;
  opportunity?: Opportunity;
}

/** Omits an item whose record is not in the replica: it is deleted, or not synced yet. */
export function resolveFeedEntries(items: readonly FeedItem[], replica: Replica): FeedEntry[] {
  return items.flatMap((item) => {
    const note = replica.notes.get(item.refId);
    const list = replica.lists.get(item.refId);
    const source = note ?? list ?? replica.submissions.get(item.refId);
    if (!source) return [];

    const opportunity = replica.opportunities.get(source.opportunityId ?? '');
    const club = replica.clubs.get((list ?? opportunity)?.clubId ?? '');
    const author = item.agentId ? replica.agents.get(item.agentId) : club;
    const client = replica.clients.get(item.clientId ?? '');
    return { item, authorName: author?.name ?? '', client, club, list, note, opportunity };
  });
}
