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
  for (const [index, read] of reads.entries()) {
    const start = read.indexOf('/');
    const reply = await api.inject({
      url: read.slice(start),
      headers: { authorization, 'if-none-match': `W/"${read.slice(0, start)}"` },
    });
    const { statusCode: status, headers } = reply;
    if (status !== 304) changed.push({ index, status, etag: headers.etag, body: reply.json() });
  }
  return { changed };
}
