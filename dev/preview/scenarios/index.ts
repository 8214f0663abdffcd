import { albumScenarios } from './albums';
import type { Scenario } from './blocks';
import { destinationScenarios } from './destination';
import { flaggedScenarios } from './flagged';
import { homeScenarios } from './home';
import { onboardingScenarios } from './onboarding';
import { paywallScenarios } from './paywall';
import { readmeScenarios } from './readme';
import { settingsScenarios } from './settings';
import { syncProgressScenarios } from './syncProgress';
import { syncReportScenarios } from './syncReport';
import { systemDialogScenarios } from './systemDialogs';

export const SCENARIOS: Scenario[] = [
  ...onboardingScenarios,
  ...homeScenarios,
  ...destinationScenarios,
  ...albumScenarios,
  ...syncProgressScenarios,
  ...syncReportScenarios,
  ...flaggedScenarios,
  ...settingsScenarios,
  ...paywallScenarios,
  ...systemDialogScenarios,
  ...readmeScenarios,
];

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (scenario === undefined) throw new Error(`No scenario has name=${name}`);
  return scenario;
}
