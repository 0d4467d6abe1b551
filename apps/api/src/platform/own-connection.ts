import pg from 'pg';
import type { Logger } from 'pino';

/** A connection outside the pool, for one query at a time. It is opened, and opened again, on need. */
export class OwnConnection {
  private client?: pg.Client;
  private closed = false;

  constructor(
    private readonly options: pg.ClientConfig,
    private readonly log: Logger,
  ) {}

  async query(query: pg.QueryConfig): Promise<pg.QueryResult> {
    try {
      return await (this.client ?? (await this.open())).query(query);
    } catch (error) {
      await this.drop();
      throw error;
    }
  }

  close(): Promise<void> {
    this.closed = true;
    return this.drop();
  }

  private async drop(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }

  private async open(): Promise<pg.Client> {
    if (this.closed) throw new Error('The database has been closed');
    const client = new pg.Client(this.options);
    client.on('error', (err) => {
      this.log.warn({ err }, 'database connection lost');
      if (this.client === client) void this.drop();
    });
    this.client = client;
    await client.connect();
    return client;
  }
}
