import type { Offer } from '@rural-cargo/shared/wire';
import { expect, test } from 'vitest';
import { offersToShow, offerStatusAt } from '../../src/components/offers/offer-status';

const NOON = Date.parse('2027-01-06T12:00:00+05:30');

const offer = (amount: number, status = 'pending', msLeft = 1, kind = 'custom') =>
  ({ amount, status, kind, expiresAt: new Date(NOON + msLeft).toISOString() }) as Offer;

test('an offer lapses at its expiry, before the server has said so', () => {
  expect(offerStatusAt(offer(900, 'pending', 1), NOON)).toBe('pending');
  expect(offerStatusAt(offer(900, 'pending', 0), NOON)).toBe('expired');
  expect(offerStatusAt(offer(900, 'accepted', 0), NOON)).toBe('accepted');
});

test('cheap offers that are gone do not push live ones out of a list of five', () => {
  const gone = [offer(100, 'withdrawn'), offer(200, 'pending', 0), offer(300, 'expired')];
  const live = [900, 700, 800, 600].map((amount) => offer(amount));
  const shown = offersToShow([...gone, ...live, offer(50, 'pending', 1, 'preset')], 'custom', NOON);
  expect(shown.map(({ amount }) => amount)).toEqual([600, 700, 800, 900, 200]);
});
