import {
  advanceClock,
  buyPro,
  buyProElsewhere,
  EXPIRED,
  holdCalls,
  ONBOARDED,
  setLegacyReceipt,
  setStoreReachability,
  SYNCED,
  tap,
  waitForText,
  type Action,
  type Scenario,
} from './blocks';

const OPEN_SETTINGS = tap('tab', 'Settings');
const OPEN_ABOUT = [OPEN_SETTINGS, tap('button', 'About')];

function createPlanScenario(name: string, arrange: Action[], expectedText: string): Scenario {
  return { name, arrange, steps: [OPEN_SETTINGS, waitForText(expectedText)] };
}

function createRestoreScenario(name: string, storeAction: Action[], expectedText: string): Scenario {
  const steps = [OPEN_SETTINGS, tap('button', 'Restore Purchases'), waitForText(expectedText)];
  return { name, arrange: [...EXPIRED, ...storeAction], steps };
}

function createHelpScenario(name: string, title: string, expectedText: string): Scenario {
  return {
    name,
    arrange: ONBOARDED,
    steps: [...OPEN_ABOUT, waitForText('Version'), tap('button', title), waitForText(expectedText)],
  };
}

export const settingsScenarios: Scenario[] = [
  { ...createPlanScenario('settings-trial', SYNCED, 'Free trial'), isMain: true },
  { ...createPlanScenario('settings-android', SYNCED, 'Free trial'), platform: 'android' },
  createPlanScenario('settings-no-destination', ONBOARDED, 'No folder chosen yet'),
  createPlanScenario('settings-free', EXPIRED, 'Free plan'),
  createPlanScenario('settings-monthly', [...SYNCED, buyPro('pro_monthly')], 'Monthly plan'),
  createPlanScenario('settings-yearly', [...SYNCED, buyPro('pro_yearly')], 'Yearly plan'),
  createPlanScenario('settings-lifetime', [...SYNCED, buyPro('pro_lifetime')], 'Lifetime purchase'),
  createPlanScenario('settings-legacy', [...SYNCED, setLegacyReceipt()], 'Thank you'),
  createPlanScenario(
    'settings-grace-expired',
    [...SYNCED, buyPro(), advanceClock({ days: 8 }), setStoreReachability('unreachable')],
    'Pro needs confirming',
  ),
  {
    name: 'settings-cleanup-confirmation',
    arrange: SYNCED,
    steps: [OPEN_SETTINGS, tap('switch', 'Automatic cleanup'), waitForText('Turn on automatic cleanup?')],
  },
  createRestoreScenario('settings-restoring', [holdCalls('purchases.restorePurchases')], 'Asking the store'),
  createRestoreScenario('settings-restored', [buyProElsewhere()], 'Purchases restored'),
  createRestoreScenario('settings-restore-not-found', [], 'No purchases found'),
  createRestoreScenario(
    'settings-restore-unreachable',
    [setStoreReachability('unreachable')],
    "Couldn't reach the store",
  ),
  {
    name: 'about-version',
    isMain: true,
    arrange: ONBOARDED,
    steps: [...OPEN_ABOUT, waitForText('Version 2')],
  },
  createHelpScenario('about-drives', 'Which drives work', 'Formatting erases'),
  createHelpScenario('about-restore', 'Getting photos back', 'ordinary files'),
  createHelpScenario('about-privacy', 'Privacy', 'What the app stores'),
  createHelpScenario('about-terms', 'Terms of Use', 'Trial and free use'),
  createHelpScenario('about-licences', 'Licences', 'Open-source software'),
];
