import { failCalls, holdCalls, ONBOARDED, tap, waitForText, type Scenario } from './blocks';

const OPEN_PERMISSION_PROMPT = [tap('button', 'Continue'), tap('button', 'Set up photo access')];

export const onboardingScenarios: Scenario[] = [
  {
    name: 'launch-splash',
    arrange: [holdCalls('sqlDriver.executeSql')],
    steps: [waitForText('Photo Backup USB')],
  },
  {
    name: 'launch-database-error',
    isMain: true,
    arrange: [failCalls('sqlDriver.executeSql', 'databaseError')],
    steps: [waitForText("The app couldn't start")],
  },
  {
    name: 'launch-unexpected-error',
    expectedError: 'injected into photoLibrary.getPermission',
    arrange: [...ONBOARDED, failCalls('photoLibrary.getPermission', 'unknown')],
    steps: [waitForText('Something went wrong')],
  },
  { name: 'onboarding-steps', isMain: true, arrange: [], steps: [waitForText('unlocked for 7 days')] },
  {
    name: 'onboarding-access',
    isMain: true,
    arrange: [],
    steps: [tap('button', 'Continue'), waitForText('Full access, for a full backup')],
  },
  {
    name: 'onboarding-granted',
    arrange: [],
    steps: [...OPEN_PERMISSION_PROMPT, tap('button', 'Allow Full Access'), waitForText('Found')],
  },
  {
    name: 'onboarding-limited',
    arrange: [],
    steps: [
      ...OPEN_PERMISSION_PROMPT,
      tap('button', 'Limit Access'),
      waitForText('Only the selected photos'),
    ],
  },
  {
    name: 'onboarding-denied',
    arrange: [],
    steps: [...OPEN_PERMISSION_PROMPT, tap('button', "Don't Allow"), waitForText('Photo access is off')],
  },
];
