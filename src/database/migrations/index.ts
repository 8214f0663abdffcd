import { INITIAL_SCHEMA } from './001-initialSchema';
import { ENTITLEMENT_SCHEMA } from './002-entitlement';

/** `PRAGMA user_version` counts the applied entries. Never edit a released entry: append one. */
export const MIGRATIONS: string[][] = [INITIAL_SCHEMA, ENTITLEMENT_SCHEMA];
