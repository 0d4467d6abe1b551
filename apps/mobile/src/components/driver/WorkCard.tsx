import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BookingCard } from '../booking/BookingCard';
import { TripCard } from '../trips/TripCard';
import type { Work } from './work';

export function WorkCard({ work }: { work: Work }): ReactElement {
  const navigation = useNavigation();
  return 'trip' in work ? (
    <TripCard
      trip={work.trip}
      onPress={() => navigation.navigate('RunSheet', { tripId: work.id })}
    />
  ) : (
    <BookingCard
      booking={work.job}
      party="customer"
      onPress={() => navigation.navigate('DriverJob', { bookingId: work.id })}
    />
  );
}
