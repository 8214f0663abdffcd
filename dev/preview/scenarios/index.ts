import { albumScenarios } from './albums';
import type { Scenario } from './blocks';
import { destinationScenarios } from './destination';
import { firstRunScenarios } from './firstRun';
import { flaggedScenarios } from './flagged';
import { homeScenarios } from './home';
import { onboardingScenarios } from './onboarding';
import { paywallScenarios } from './paywall';
import { settingsScenarios } from './settings';
import { syncProgressScenarios } from './syncProgress';
import { syncReportScenarios } from './syncReport';

export const SCENARIOS: Scenario[] = [
  ...firstRunScenarios,
  ...onboardingScenarios,
  ...homeScenarios,
  ...destinationScenarios,
  ...albumScenarios,
  ...syncProgressScenarios,
  ...syncReportScenarios,
  ...flaggedScenarios,
  ...settingsScenarios,
  ...paywallScenarios,
];
