export const routes = [
  // A two-point route has no cells, since road distance never follows it.
  `create table routes (
    id integer primary key generated always as identity,
    digest text not null unique,
    polyline text not null,
    length_metres integer not null,
    cells integer[] not null default '{}'
  )`,
  `create index routes_by_cell on routes using gin (cells) with (fastupdate = off)`,
];
