import type {
  CodeRequest,
  Done,
  Session,
  User,
  UserChange,
  UserIds,
  VerifyRequest,
} from '@rural-cargo/shared/wire';
import { get, patch, post, remove, type ApiCall } from './api-call';

export const accountService = {
  requestCode: (body: CodeRequest): ApiCall<Done> => post('/auth/otp', body),
  verify: (body: VerifyRequest): ApiCall<Session> => post('/auth/verify', body),
  signOut: (): ApiCall<Done> => post('/auth/sign-out'),
  erased: (body: UserIds): ApiCall<UserIds> => post('/auth/erased', body),
  get: (): ApiCall<User> => get('/me'),
  update: (change: UserChange): ApiCall<User> => patch('/me', change),
  requestDeletion: (): ApiCall<User> => post('/me/deletion'),
  cancelDeletion: (): ApiCall<User> => remove('/me/deletion'),
};
