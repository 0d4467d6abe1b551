import { userSchema } from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { write } from '../platform/http/api';
import { addDeletionPage } from './deletion-page.routes';
import { eraseDueAccounts } from './erasure.service';
import { callOffDeletion, requestDeletion } from './standing.service';

export const erasureFeature: Feature = {
  chores: [{ name: 'erase-accounts', cron: '20 * * * *', run: eraseDueAccounts }],
  routes(api, ctx) {
    api.post(
      '/me/deletion',
      { schema: { summary: 'Ask for the account to be erased', response: { 200: userSchema } } },
      (request) => write(request, (tx) => requestDeletion(tx, request.userId)),
    );

    api.delete(
      '/me/deletion',
      { schema: { summary: 'Call the erasure off', response: { 200: userSchema } } },
      (request) => write(request, (tx) => callOffDeletion(tx, request.userId)),
    );

    addDeletionPage(api, ctx);
  },
};
