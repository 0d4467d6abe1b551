import type { Offer } from '@rural-cargo/shared/wire';
import { expect, test } from 'vitest';
import { liveOffers, offersToShow, offerStatusAt } from '../../src/components/offers/offer-status';
import type { Refusal } from '../../src/offline/queue/types';

const NOON = Date.parse('2027-01-06T12:00:00+05:30');

const offer = (amount: number, status = 'pending', msLeft = 1, kind = 'custom') =>
  ({
    id: `offer-${amount}`,
    amount,
    status,
    kind,
    expiresAt: new Date(NOON + msLeft).toISOString(),
  }) as Offer;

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

test.each([
  ['vehicle_busy', [800]],
  ['driver_unavailable', [800]],
  ['offer_closed', [800]],
  ['price_changed', [700, 800]],
])('after an acceptance is refused with %s, the offers left to accept are %j', (code, left) => {
  const action = { type: 'acceptOffer', input: { offerId: 'offer-700' } };
  const refusals = [{ action, failure: { code } } as Refusal];
  const offers = [offer(600, 'pending', 0), offer(700), offer(800)];
  expect(liveOffers({ offers, refusals }, NOON).map(({ amount }) => amount)).toEqual(left);
});
