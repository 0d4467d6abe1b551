import type { ListedPlace } from '../wire/places';
import markets from './markets.json';

export const MARKETS: readonly ListedPlace[] = markets.map(
  ({ id, name, district, state, ...rest }) => ({
    ...rest,
    kind: 'market',
    marketId: id,
    label: name,
    area: `${district}, ${state}`,
  }),
);
