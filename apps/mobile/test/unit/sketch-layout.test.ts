import { distanceKm } from '@rural-cargo/shared/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitToFrame, placeLabels, type Box } from '../../src/components/trips/sketch-layout';

const frame = { width: 318, height: 220 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const stop = fc.record({
  lat: between(18, 21),
  lng: between(72, 76),
  label: fc.record({ width: between(20, 175), height: between(18, 52) }),
});

const overlap = (a: Box, b: Box) =>
  Math.min(a.x + a.width, b.x + b.width) > Math.max(a.x, b.x) &&
  Math.min(a.y + a.height, b.y + b.height) > Math.max(a.y, b.y);

function layOut(stops: { lat: number; lng: number; label: { width: number; height: number } }[]) {
  const project = fitToFrame(stops, frame);
  const marks = stops.map((each) => ({ at: project(each), radius: 12, label: each.label }));
  const line = marks.map(({ at }) => at);
  const dots = line.map(({ x, y }) => ({ x: x - 12, y: y - 12, width: 24, height: 24 }));
  return { dots, labels: placeLabels(marks, line, frame) };
}

test('marks and labels stay in the frame, and no label covers a mark or another label', () => {
  fc.assert(
    fc.property(fc.array(stop, { minLength: 1, maxLength: 22 }), (stops) => {
      const { dots, labels } = layOut(stops);
      const placed = labels.filter((label) => label !== null);
      for (const box of [...dots, ...placed]) {
        expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
        expect(box.x + box.width).toBeLessThanOrEqual(frame.width + 1e-6);
        expect(box.y + box.height).toBeLessThanOrEqual(frame.height + 1e-6);
      }
      const covering = placed.filter((label) =>
        [...dots, ...placed].some((other) => other !== label && overlap(label, other)),
      );
      expect(covering).toEqual([]);
    }),
    { seed: 7 },
  );
});

test('both ends of a plain route are always named', () => {
  fc.assert(
    fc.property(stop, stop, (from, to) => {
      expect(layOut([from, to]).labels).not.toContain(null);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a via-place in a crowd goes unnamed rather than named beside its neighbour', () => {
  const label = { width: 60, height: 20 };
  const middle = { at: { x: 160, y: 110 }, radius: 5, label, minor: true };
  const neighbours = [-6, 6].flatMap((x) =>
    [-6, 6].map((y) => ({ at: { x: 160 + x, y: 110 + y }, radius: 5 })),
  );
  expect(placeLabels([middle], [], frame)[0]).not.toBeNull();
  expect(placeLabels([middle, ...neighbours], [], frame)[0]).toBeNull();
});

test('north is up, and a kilometre east is as long as a kilometre north', () => {
  const corner = { lat: 30, lng: 75 };
  const east = { lat: 30, lng: 75.4 };
  const north = { lat: 30.3, lng: 75 };
  const project = fitToFrame([corner, east, north], frame);
  const perKmEast = (project(east).x - project(corner).x) / distanceKm(corner, east);
  const perKmNorth = (project(corner).y - project(north).y) / distanceKm(corner, north);
  expect(perKmNorth).toBeGreaterThan(0);
  expect(perKmEast / perKmNorth).toBeCloseTo(1, 2);
});
