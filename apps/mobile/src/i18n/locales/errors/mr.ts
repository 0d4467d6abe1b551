import type { Translation } from '../../translation';
import type { en } from './en';

export const mr: Translation<typeof en> = {};
