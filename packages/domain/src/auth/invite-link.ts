import { z } from 'zod';

const INVITE_PATH = /\/invite\/([\w-]{1,200})/;

/** Returns the token of the first `https://…/invite/` or `openside://invite/` link in `text`. */
export function parseInviteToken(text: string): string | null {
  return INVITE_PATH.exec(text)?.[1] ?? null;
}

export const pastedInviteSchema = z.object({
  link: z.string().regex(INVITE_PATH, 'Paste the whole link from your invitation e-mail'),
});
