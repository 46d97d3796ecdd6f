import formBody from '@fastify/formbody';
import { clubAnswerSchema, formatDate, MAX_TEXT_LENGTH, toCalendarDate } from '@openside/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { ApiPlugin } from '../../dependencies';
import { sendPage } from '../../lib/templates';
import { hashToken } from '../../lib/tokens';
import { PUBLIC_ACCESS } from '../../plugins/access-control';
import { findSharedList, type SharedList } from './repository';
import { loadClubPagePlayers, recordClubAnswer, recordClubOpening } from './service';

const paramsSchema = z.object({ token: z.string() });

/** "View players" posts no field. An answer is validated in the handler, to show its error in HTML. */
const formSchema = z
  .object({
    clientId: z.string(),
    status: z.string(),
    // Browsers submit a line break as CRLF, but count it as one character for `maxlength`.
    comment: z.string().overwrite((text) => text.replaceAll('\r\n', '\n')),
  })
  .partial();
type AnswerForm = z.output<typeof formSchema>;

interface AnswerResult extends AnswerForm {
  /** Absent when the answer was saved. */
  errorMessage?: string;
}

export const clubPageRoutes: ApiPlugin = async (app, { config, database, clock }) => {
  const { reader, runWriteTransaction } = database;
  const agencyName = config.AGENCY_NAME;

  await app.register(formBody);

  function sendExpiredNotice(reply: FastifyReply): FastifyReply {
    return sendPage(reply.code(410), 'notice', {
      agencyName,
      title: 'This link is no longer valid',
      message: `It has expired or has been withdrawn. Ask your contact at ${agencyName} for a new one.`,
    });
  }

  function getLayoutData({ clubName, agent, expiresAt }: SharedList): object {
    return { agencyName, clubName, agent, expiryDate: formatDate(expiresAt) };
  }

  async function saveAnswer(listId: string, form: AnswerForm, now: string): Promise<AnswerResult> {
    const { data: answer, error } = clubAnswerSchema.safeParse(form);
    if (error) return { ...form, errorMessage: error.issues[0]?.message };
    const isRecorded = await runWriteTransaction((transaction) =>
      recordClubAnswer(transaction, listId, answer, now),
    );
    return isRecorded ? form : { ...form, errorMessage: 'This player is no longer on offer here' };
  }

  // Chat apps and mail scanners fetch links, so GET records nothing and shows no player. It omits
  // the list's name too, which can contain a player's.
  app.get(
    '/shared/:token',
    { config: PUBLIC_ACCESS, schema: { params: paramsSchema } },
    async ({ params }, reply) => {
      const sharedList = await findSharedList(
        reader,
        hashToken(params.token),
        clock.getTimestamp(),
      );
      if (!sharedList) return sendExpiredNotice(reply);
      return sendPage(reply, 'club-page/landing', getLayoutData(sharedList));
    },
  );

  app.post(
    '/shared/:token',
    { config: PUBLIC_ACCESS, schema: { params: paramsSchema, body: formSchema.nullish() } },
    async ({ params, body }, reply) => {
      const now = clock.getTimestamp();
      const sharedList = await findSharedList(reader, hashToken(params.token), now);
      if (!sharedList) return sendExpiredNotice(reply);
      const { list } = sharedList;

      let answerResult: AnswerResult | undefined;
      if (body && Object.keys(body).length > 0) {
        answerResult = await saveAnswer(list.id, body, now);
      } else if (list.openedAt === null) {
        await runWriteTransaction((transaction) => recordClubOpening(transaction, list.id, now));
      }

      return sendPage(reply.code(answerResult?.errorMessage ? 400 : 200), 'club-page/players', {
        ...getLayoutData(sharedList),
        listName: list.name,
        players: await loadClubPagePlayers(reader, list.id, toCalendarDate(now)),
        maxCommentLength: MAX_TEXT_LENGTH,
        answerResult,
      });
    },
  );
};
