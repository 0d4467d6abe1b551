import type {
  CodeRequest,
  Done,
  Session,
  User,
  UserChange,
  VerifyRequest,
} from '@rural-cargo/shared/wire';
import { get, patch, post, remove } from './api-call';

export const accountService = {
  requestCode: (body: CodeRequest) => post<Done>('/auth/otp', body),
  verify: (body: VerifyRequest) => post<Session>('/auth/verify', body),
  signOut: () => post<Done>('/auth/sign-out'),
  get: () => get<User>('/me'),
  update: (change: UserChange) => patch<User>('/me', change),
  requestDeletion: () => post<User>('/me/deletion'),
  cancelDeletion: () => remove<User>('/me/deletion'),
};
