// Math.sin and Math.cos are calls into C++, too slow for every point of a route. Up to 45° these
// series agree with them to 12 digits, and no latitude in India or span across it is larger.

export function sine(x: number): number {
  const s = x * x;
  const tail = 1 / 362_880 - s * (1 / 39_916_800 - s * (1 / 6_227_020_800));
  return x * (1 - s * (1 / 6 - s * (1 / 120 - s * (1 / 5040 - s * tail))));
}

export function cosine(x: number): number {
  const s = x * x;
  const tail = 1 / 40_320 - s * (1 / 3_628_800 - s * (1 / 479_001_600));
  return 1 - s * (1 / 2 - s * (1 / 24 - s * (1 / 720 - s * tail)));
}
