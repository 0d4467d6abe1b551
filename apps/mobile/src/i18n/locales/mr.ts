import { mr as account } from './account/mr';
import { mr as booking } from './booking/mr';
import { mr as calendar } from './calendar/mr';
import { mr as common } from './common/mr';
import { mr as customer } from './customer/mr';
import { mr as driver } from './driver/mr';
import { mr as errors } from './errors/mr';
import { mr as form } from './form/mr';
import { mr as load } from './load/mr';
import { mr as offline } from './offline/mr';
import { mr as owner } from './owner/mr';
import { mr as places } from './places/mr';
import { mr as produce } from './produce/mr';

export const mr = {
  account,
  booking,
  calendar,
  common,
  customer,
  driver,
  errors,
  form,
  load,
  offline,
  owner,
  places,
  produce,
};
