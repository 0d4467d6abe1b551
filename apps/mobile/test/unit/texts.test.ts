import { ERRORS, LANGUAGES } from '@rural-cargo/shared';
import { afterEach, describe, expect, test } from 'vitest';
import { refusalReason } from '../../src/components/offline/action-text';
import type { Refusal } from '../../src/offline/queue/types';
import { initialsOf } from '../../src/components/ui/initials';
import { i18n } from '../../src/i18n';
import { errorMessage } from '../../src/i18n/error-message';
import { createFormats } from '../../src/i18n/format';

afterEach(() => i18n.changeLanguage('en'));

function flatten(tree: object, path = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}
const textsOf = (language: string) =>
  new Map(flatten(i18n.getResourceBundle(language, 'translation')));
const placeholders = (text = '') => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();

test.each(['hi', 'mr'])('every %s text has the placeholders of its English one', (language) => {
  const translated = textsOf(language);
  const differing = [...textsOf('en')]
    .filter(
      ([key, text]) => String(placeholders(text)) !== String(placeholders(translated.get(key))),
    )
    .map(([key]) => key);
  // The time of day is named, not am or pm; and Hindi has one word for yesterday and tomorrow.
  expect(differing.filter((key) => !/^calendar\.(clock|yesterday)$/.test(key))).toEqual([]);
});

test.each(LANGUAGES)('every refusal has its own words in %s', async (language) => {
  await i18n.changeLanguage(language);
  const messages = Object.keys(ERRORS).map((code) => errorMessage({ code }));
  expect(messages).not.toContain(errorMessage(new Error('Unknown')));
  expect(
    messages.filter((message) => /[\u0900-\u097f]/.test(message) === (language === 'en')),
  ).toEqual([]);
});

test('a refusal gives its figure, and an unknown code a general message', () => {
  expect(errorMessage({ code: 'offers_full_custom' })).toBe('Offer limit reached.');
  expect(errorMessage({ code: 'capacity_exceeded', params: { freeKg: 1200 } })).toContain(
    '1,200 kg',
  );
  expect(errorMessage({ code: 'from_a_newer_server' })).toBe('Something went wrong. Try again.');
});

test('initials are two Latin letters, or one Devanagari syllable', () => {
  const names = [' test farmer two', 'मोहन राव', 'ज्ञानेश्वर', 'इंदू', ''];
  expect(names.map(initialsOf)).toEqual(['TF', 'मो', 'ज्ञा', 'इं', '']);
});

describe('formats', () => {
  // Still 31 December in UTC.
  const now = Date.parse('2027-01-01T00:30:00+05:30');
  const en = createFormats('en', () => now);
  const mr = createFormats('mr', () => now);

  test("days are India's", () => {
    expect(en.dayTime('2026-12-31T22:30:00Z')).toBe('Today, 4:00 am');
    expect(en.day('2027-01-02')).toBe('Tomorrow');
    expect(en.day('2026-12-31T18:29:00Z')).toBe('Yesterday');
    expect(en.day('2026-12-28')).toBe('Mon, 28 Dec 2026');
    expect(mr.dayTime('2027-03-04T06:45:00Z')).toBe('गुरु, 4 मार्च, दुपारी 12:15');
    expect(en.clock('00:05')).toBe('12:05 am');
  });

  test('ages, durations and measures', () => {
    expect([now + 5000, now - 3_600_000, now - 7_200_000].map(en.age)).toEqual([
      'just now',
      '1 hour ago',
      '2 hours ago',
    ]);
    expect([1, 7_199_000, 4_800_000].map(en.duration)).toEqual(['1 min', '2 h', '1 h 20 min']);
    expect([en.kg(120000), en.kg(0.1 + 0.2), en.km(8.04), mr.km(63.6)]).toEqual([
      '1,20,000 kg',
      '0.3 kg',
      '8 km',
      '64 किमी',
    ]);
  });
});

test("a driver's refusal is worded for him where the usual words are a farmer's", async () => {
  await i18n.changeLanguage('en');
  const reason = (type: string, code: string) =>
    refusalReason({ action: { type }, failure: { code }, followed: false } as Refusal);
  expect(reason('answerInvitation', 'vehicle_busy')).toContain('Call the owner');
  expect(reason('advanceStage', 'not_found')).toContain('another driver');
  expect(reason('bookShared', 'vehicle_busy')).toContain('Choose another vehicle');
});
