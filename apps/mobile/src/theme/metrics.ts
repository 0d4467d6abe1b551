export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 10, tile: 14, card: 18, pill: 999 } as const;

export const size = { control: 52, touch: 48, drawer: 300, page: 560 } as const;

export const motion = { pressScale: 0.98, fadeMs: 260, pulseMs: 800 } as const;
