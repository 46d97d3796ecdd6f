import { fileURLToPath } from 'node:url';

import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

const engine = new Eta({
  views: fileURLToPath(new URL('../../views', import.meta.url)),
  cache: true,
});

/** Renders `views/<templateName>.eta`. `<%= %>` escapes its value as HTML. */
export function renderTemplate(templateName: string, data: object): string {
  return engine.render(templateName, data);
}

export function sendPage(reply: FastifyReply, templateName: string, data: object): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('X-Robots-Tag', 'noindex')
    .send(renderTemplate(templateName, data));
}
