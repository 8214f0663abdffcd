import type { Scenario } from './blocks';
import { firstRunScenarios } from './firstRun';
import { flaggedScenarios } from './flagged';
import { paywallScenarios } from './paywall';
import { settingsScenarios } from './settings';
import { syncProgressScenarios } from './syncProgress';
import { syncReportScenarios } from './syncReport';

export const SCENARIOS: Scenario[] = [
  ...firstRunScenarios,
  ...syncProgressScenarios,
  ...syncReportScenarios,
  ...flaggedScenarios,
  ...settingsScenarios,
  ...paywallScenarios,
];
