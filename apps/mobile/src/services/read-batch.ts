import { LIMITS } from '@rural-cargo/shared';
import type { Changes, Problem } from '@rural-cargo/shared/wire';
import axios from 'axios';
import type { ApiCall } from './api-call';
import type { Failure } from './api-error';
import { serverService } from './server.service';

/** A reply, and the tag by which the server can tell that it still stands. */
export interface Tagged<Data = unknown> {
  etag: string;
  data: Data;
}

export type ReadOutcome<Data = unknown> = { data: Data; etag?: string } | { failure: Failure };

interface Read {
  call: ApiCall;
  known: Tagged | undefined;
  settle: (outcome: ReadOutcome) => void;
}

function nameOf({ call, known }: Read): string {
  // Half of a tag tells two replies apart well enough, and every poll pays for its length.
  const tag = /"([\w-]{8})/.exec(known?.etag ?? '')?.[1] ?? '';
  return tag + axios.getUri({ url: call.path, params: call.query });
}

function outcomeOf({ status, etag, body }: Changes['changed'][number]): ReadOutcome {
  if (status < 300) return { data: body, etag };
  const { code, params } = body as Problem;
  return { failure: { code, params } };
}

/** Reads that travel as one call, since a call's headers cost far more than an unchanged reply. */
export class ReadBatch {
  private readonly reads: Read[] = [];

  get hasRoom(): boolean {
    return this.reads.length < LIMITS.readsPerPoll;
  }

  add<Data>(call: ApiCall<Data>, known: Tagged<Data> | undefined): Promise<ReadOutcome<Data>> {
    const outcome = new Promise<ReadOutcome>((settle) => this.reads.push({ call, known, settle }));
    return outcome as Promise<ReadOutcome<Data>>;
  }

  async sendBy(send: (call: ApiCall<Changes>) => Promise<ReadOutcome<Changes>>): Promise<void> {
    if (this.reads.length === 0) return;
    const reply = await send(serverService.changes({ read: this.reads.map(nameOf) }));
    this.reads.forEach(({ known, settle }, place) => {
      if ('failure' in reply) return settle(reply);
      const change = reply.data.changed.find(({ index }) => index === place);
      settle(change ? outcomeOf(change) : (known as Tagged));
    });
  }
}
