import { test } from '@jest/globals';
import { indiaDate } from '@rural-cargo/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp, see, seeded, tap, visit } from './support/render-app';

const { farmer, marathiFarmer, driver, tripId, loadId, requestId, search } = seeded;

test('a new person signs in and reaches the customer home', async () => {
  await renderApp();
  const number = Platform.OS === 'ios' ? '+91 90000 00001' : '०९००००००००२';
  await fireEvent.changeText(screen.getByLabelText('Mobile number'), number);
  await tap('Send code');
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await fireEvent.changeText(await screen.findByLabelText('Your name'), 'Test trader');
  await tap(/^Customer/, 'radio');
  await tap('Continue');
  await see('No trips yet.');
});

test("a customer's screens show their records", async () => {
  await renderApp({ session: farmer, role: 'customer' });
  await see(/Lasalgaon/);
  await visit('SharedSearch', {
    pickup: search.pickup,
    drop: search.drop,
    date: indiaDate(Date.parse(search.departAt)),
  });
  await fireEvent.press(await screen.findByTestId('match'));
  await fireEvent.changeText(await screen.findByLabelText('Quantity, item 1'), '3');
  await screen.findByDisplayValue('150');
  await see('₹300');
  await visit('FixedRequest');
  await see('Send request');
  await visit('Offers', { bookingId: requestId });
  await see('₹1,750');
  await visit('BookingDetail', { bookingId: loadId });
  await see('Proforma PDF');
  await visit('History');
  await see('₹200');
});

test("a driver's screens show their records", async () => {
  await renderApp({ session: driver, role: 'driver' });
  await see('25 km');
  await visit('RequestDetail', { bookingId: requestId });
  await see('₹1,750');
  await visit('RunSheet', { tripId });
  await see('1. Test farmer');
  await visit('DriverJobs');
  await see(/Lasalgaon/);
  await visit('DriverJob', { bookingId: loadId });
  await see('Mark picked up');
  await visit('Subscription');
  await see(/100/);
});

test("an owner's screens show their records", async () => {
  await renderApp({ session: driver, role: 'owner' });
  await see(/MH 15 AB 1234/);
  await visit('Vehicles');
  await see(/MH 15 AB 1234/);
  await visit('VehicleForm');
  await see('Mini-truck');
  await visit('Trips');
  await see(/Lasalgaon/);
  await visit('TripDetail', { tripId });
  await see(/100 of 500 kg/);
  await visit('TripForm');
  await see('Tomorrow');
  await visit('Schedules');
  await see(/Ozar/);
  await visit('OwnerWork');
  await see('₹200');
});

test('the drawer, settings and the inbox work in Marathi', async () => {
  await renderApp({ session: marathiFarmer, role: 'customer' });
  await tap('मेनू');
  // The drawer is unhidden on the UI thread, which Jest does not see.
  await fireEvent.press(await screen.findByLabelText('सेटिंग', { includeHiddenElements: true }));
  await tap('खाते हटवण्याची विनंती करा');
  await see('खाते हटवायचे?');
  await tap('मागे जा');
  await visit('Inbox');
  await see(/^आज, /);
  await visit('WaitingToSend');
  await see('पाठवणे बाकी');
});
