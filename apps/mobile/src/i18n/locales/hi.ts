import { hi as account } from './account/hi';
import { hi as booking } from './booking/hi';
import { hi as calendar } from './calendar/hi';
import { hi as common } from './common/hi';
import { hi as customer } from './customer/hi';
import { hi as driver } from './driver/hi';
import { hi as errors } from './errors/hi';
import { hi as form } from './form/hi';
import { hi as load } from './load/hi';
import { hi as offline } from './offline/hi';
import { hi as owner } from './owner/hi';
import { hi as places } from './places/hi';
import { hi as produce } from './produce/hi';

export const hi = {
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
