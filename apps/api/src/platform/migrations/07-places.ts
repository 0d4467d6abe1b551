export const places = [
  // Keys compare byte by byte, so that the names with a given start are one range of an index.
  `create table imported_places (
    cell integer not null,
    key text collate "C" not null,
    lat double precision not null,
    lng double precision not null,
    kind text not null check (kind in ('village', 'market')),
    tail_key text collate "C",
    loose_key text collate "C" not null,
    name text not null,
    devanagari text,
    area text not null,
    area_keys text not null,
    pin text,
    primary key (cell, key, lat, lng, kind)
  )`,
  `create index on imported_places (key)`,
  `create index on imported_places (key) where kind = 'market'`,
  `create index on imported_places (cell, tail_key) where tail_key is not null`,
  `create index on imported_places (loose_key, cell)`,
  `create index on imported_places (pin) where pin is not null`,
  // On this map a kilometre is as long northward as eastward, so an index can give the nearest.
  `create function mercator(lat float8, lng float8) returns point language sql immutable
    return point(radians(lng), asinh(tan(radians(lat))))`,
  `create index on imported_places using spgist (mercator(lat, lng)) where kind = 'village'`,
];
