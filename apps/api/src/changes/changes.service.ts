import { HEADERS } from '@rural-cargo/shared';
import type { Changes } from '@rural-cargo/shared/wire';
import type { Api } from '../platform/http/api';

/**
 * Each read goes through its own route, with its own access check. So no write has to announce
 * itself here, and what only the clock has changed is found too.
 */
export async function changesTo(
  api: Api,
  authorization: string,
  reads: string[],
): Promise<Changes> {
  const changed: Changes['changed'] = [];
  const headers = { authorization, [HEADERS.polled]: 'true' };
  for (const [index, read] of reads.entries()) {
    const tag = read.slice(0, read.indexOf('/'));
    const reply = await api.inject({ url: read.slice(tag.length), headers });
    const { etag } = reply.headers;
    if (tag && etag?.startsWith(`W/"${tag}`)) continue;
    changed.push({ index, status: reply.statusCode, etag, body: reply.json() });
  }
  return { changed };
}
