import type { Allowance } from '@rural-cargo/shared/wire';
import { useMemo } from 'react';
import { queries } from '../offline/cache/queries';
import type { BookingView, TripView, VehicleView } from '../offline/views';
import { usePagedRead, withData, type ListRead } from './useRead';
import { useUserData } from './useUserData';
import { useBookingViews, useTripViews, useViewer } from './useViewer';

export interface VehicleDayView {
  vehicle: VehicleView;
  allowance: Allowance | null;
  trips: TripView[];
  jobs: BookingView[];
}

export function useOwnerDay(): ListRead<VehicleDayView> {
  const viewer = useViewer();
  const read = usePagedRead(queries.ownerDay(useUserData().cache));
  const days = read.data;
  const trips = useTripViews(days?.flatMap(({ tripIds }) => tripIds));
  const jobs = useBookingViews(days?.flatMap(({ jobIds }) => jobIds));

  const data = useMemo(() => {
    if (!days) return undefined;
    const known = days.map(({ vehicle, allowance, tripIds, jobIds }) => ({
      vehicle: viewer.view('vehicle', vehicle),
      allowance,
      trips: trips.filter(({ id }) => tripIds.includes(id)),
      jobs: jobs.filter(({ id }) => jobIds.includes(id)),
    }));
    const unsent = viewer.unsent(
      'vehicle',
      days.map(({ vehicle }) => vehicle),
    );
    return [
      ...known,
      ...unsent.map((vehicle) => ({ vehicle, allowance: null, trips: [], jobs: [] })),
    ];
  }, [days, trips, jobs, viewer]);
  return withData(read, data);
}
