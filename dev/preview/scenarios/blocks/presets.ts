import { chooseDestination, completeOnboarding, runSync } from './appActions';
import { advanceClock } from './deviceActions';
import type { Action } from './scenario';

export const ONBOARDED: Action[] = [completeOnboarding()];
export const CONNECTED: Action[] = [...ONBOARDED, chooseDestination()];
export const SYNCED: Action[] = [...CONNECTED, runSync()];
export const EXPIRED: Action[] = [...SYNCED, advanceClock({ days: 8 })];
