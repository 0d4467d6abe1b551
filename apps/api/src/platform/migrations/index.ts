import { sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import type { Db } from '../database';
import { accounts } from './01-accounts';
import { fleet } from './02-fleet';
import { routes } from './03-routes';
import { trips } from './04-trips';
import { bookings } from './05-bookings';
import { invoices } from './08-invoices';
import { notifications } from './09-notifications';
import { matching } from './06-matching';
import { places } from './07-places';
import { heldHours } from './10-held-hours';
import { outcomes } from './11-outcomes';

/** Each is a list of single statements in PostgreSQL 15's SQL. A released one never changes. */
const MIGRATIONS: Record<string, string[]> = {
  '01-accounts': accounts,
  '02-fleet': fleet,
  '03-routes': routes,
  '04-trips': trips,
  '05-bookings': bookings,
  '06-matching': matching,
  '07-places': places,
  '08-invoices': invoices,
  '09-notifications': notifications,
  '10-held-hours': heldHours,
  '11-outcomes': outcomes,
};

/** Brings the database up to date, or only as far as `last`. */
export async function migrate(db: Db, last?: string): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]) => {
    const up = async (target: Db): Promise<void> => {
      for (const statement of statements) await sql.raw(statement).execute(target);
    };
    return [name, { up }] as const;
  });
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const migrator = new Migrator({ db, provider });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error;
}
