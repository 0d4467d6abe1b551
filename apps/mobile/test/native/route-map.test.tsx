import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { RouteMap } from '../../src/components/tracking/RouteMap';
import { useConnection } from '../../src/store/connection.store';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  return { __esModule: true, default: View, Marker: View, Polyline: View };
});

const pickup = { label: 'Lasalgaon', lat: 20.14, lng: 74.24 };
const drop = { label: 'Nashik', lat: 20, lng: 73.79 };

async function show({ hasAndroidMapsKey = true, online = true } = {}) {
  Object.assign(Constants.expoConfig?.extra ?? {}, { hasAndroidMapsKey });
  useConnection.setState({ online });
  await render(<RouteMap line={[pickup, drop]} pickup={pickup} drop={drop} vehicle={null} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

const shown = () => ({
  map: screen.queryByTestId('tile-map') !== null,
  sketch: screen.queryByLabelText(/^Sketch of the route/) !== null,
});
const waitLong = () => act(() => jest.advanceTimersByTimeAsync(60_000));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('with no key, only iOS mounts the map', async () => {
  await show({ hasAndroidMapsKey: false });
  expect(shown()).toEqual({ map: Platform.OS === 'ios', sketch: Platform.OS === 'android' });
});

test('with no network, the sketch stands in', async () => {
  await show({ online: false });
  expect(shown()).toEqual({ map: false, sketch: true });
});

test('a map whose tiles come stays', async () => {
  await show();
  await fireEvent(screen.getByTestId('tile-map'), Platform.OS === 'ios' ? 'mapReady' : 'mapLoaded');
  await waitLong();
  expect(shown()).toEqual({ map: true, sketch: false });
});

test('a map whose tiles never come gives way to the sketch', async () => {
  await show();
  expect(shown().map).toBe(true);
  await waitLong();
  expect(shown()).toEqual({ map: false, sketch: true });
  expect(screen.getByText(/too slow on this network/)).toBeVisible();
});
