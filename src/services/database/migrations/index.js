import records from './001-records';
import sync from './002-sync';

/** `user_version` counts the applied scripts. Append new ones, and never edit a released one. */
export const MIGRATIONS = [records, sync];
