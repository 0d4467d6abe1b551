import { en as account } from './account/en';
import { en as booking } from './booking/en';
import { en as calendar } from './calendar/en';
import { en as common } from './common/en';
import { en as customer } from './customer/en';
import { en as driver } from './driver/en';
import { en as errors } from './errors/en';
import { en as form } from './form/en';
import { en as load } from './load/en';
import { en as offline } from './offline/en';
import { en as owner } from './owner/en';
import { en as places } from './places/en';
import { en as produce } from './produce/en';

export const en = {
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
