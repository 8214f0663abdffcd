import type { Scenario } from './blocks';
import { firstRunScenarios } from './firstRun';

export const SCENARIOS: Scenario[] = [...firstRunScenarios];
