import formBody from '@fastify/formbody';
import { LANGUAGES, parsePhone, type Language } from '@rural-cargo/shared';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { sendCode, withProvedNumber } from '../auth/sign-in.service';
import { findUserByPhone } from '../auth/users.service';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import type { Api } from '../platform/http/api';
import { addPages } from '../platform/http/pages';
import { deletionPage, type PageState } from './deletion-page';
import { isPageProblem } from './deletion-page-texts';
import { requestDeletion } from './standing.service';

const PATH = '/delete-account';
const querystring = z.object({ language: z.enum(LANGUAGES).catch('en') });
const body = z.object({ phone: z.string().catch(''), code: z.string().optional() });

type Answer = PageState & { status?: number };

async function takeStep(
  ctx: Context,
  { phone: typed, code }: z.infer<typeof body>,
  language: Language,
  address: string,
): Promise<Answer> {
  const phone = parsePhone(typed);
  if (!phone) return { step: 'number', phone: typed, problem: 'bad_number', status: 400 };
  try {
    if (code === undefined) {
      await sendCode(ctx, { phone, language }, address);
      return { step: 'code', phone };
    }
    return await withProvedNumber<Answer>(ctx, { phone, code }, address, async (tx) => {
      const user = await findUserByPhone(tx, phone);
      if (user) await requestDeletion(tx, user.id);
      return { step: user ? 'done' : 'noAccount', phone };
    });
  } catch (error) {
    if (!(error instanceof Refusal) || !isPageProblem(error.problem.code)) throw error;
    const step = code === undefined ? 'number' : 'code';
    return { step, phone, problem: error.problem.code, status: error.problem.status };
  }
}

function show(reply: FastifyReply, language: Language, answer: Answer): FastifyReply {
  return reply
    .status(answer.status ?? 200)
    .type('text/html; charset=utf-8')
    .send(deletionPage(language, answer));
}

/** For someone who no longer has the app. It is plain forms, with no script. */
export function addDeletionPage(api: Api, ctx: Context): void {
  addPages(api, async (pages) => {
    await pages.register(formBody);
    const config = { public: true };
    pages.get(PATH, { config, schema: { hide: true, querystring } }, ({ query }, reply) =>
      show(reply, query.language, { step: 'number', phone: '' }),
    );
    pages.post(
      PATH,
      { config, schema: { hide: true, querystring, body } },
      async (request, reply) => {
        const { language } = request.query;
        return show(reply, language, await takeStep(ctx, request.body, language, request.ip));
      },
    );
  });
}
