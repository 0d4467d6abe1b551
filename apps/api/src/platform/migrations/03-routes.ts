export const routes = [
  `create table routes (
    id integer primary key generated always as identity,
    digest text not null unique,
    polyline text not null,
    length_metres integer not null
  )`,
];
