import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findIn } from '../../components/fleet/find-in';
import { isReady } from '../../components/fleet/vehicle-state';
import { FormNotReady } from '../../components/trips/FormNotReady';
import { ScheduleForm } from '../../components/trips/ScheduleForm';
import { useSchedules } from '../../hooks/useSchedules';
import { useVehicles } from '../../hooks/useVehicles';
import type { ScreenProps } from '../../navigation/routes';

export function ScheduleFormScreen(props: ScreenProps<'ScheduleForm'>): ReactElement {
  const { navigation, route } = props;
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const schedules = useSchedules();
  const editing = route.params?.scheduleId ? findIn(schedules, route.params.scheduleId) : undefined;
  const title = t(editing ? 'owner.schedule.edit' : 'owner.schedules.add');

  if (!vehicles.data || !(editing ? editing.data : vehicles.data.some(isReady))) {
    return <FormNotReady title={title} vehicles={vehicles} source={editing} />;
  }
  return (
    <ScheduleForm
      title={title}
      vehicles={vehicles.data}
      editing={editing?.data}
      onDone={(scheduleId) =>
        editing ? navigation.goBack() : navigation.replace('ScheduleDetail', { scheduleId })
      }
    />
  );
}
