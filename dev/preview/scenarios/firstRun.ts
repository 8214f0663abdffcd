import {
  CONNECTED,
  holdRunAt,
  ONBOARDED,
  releaseCalls,
  tap,
  unplugDrive,
  waitForText,
  type Scenario,
} from './blocks';

export const firstRunScenarios: Scenario[] = [
  {
    name: 'first-run-picker',
    arrange: ONBOARDED,
    steps: [tap('button', 'Choose a folder on your drive'), waitForText('Choose')],
  },
  {
    name: 'first-run-unplugged',
    arrange: [...CONNECTED, holdRunAt(30)],
    steps: [
      tap('button', 'Sync All'),
      waitForText('30 of'),
      unplugDrive(),
      releaseCalls(),
      waitForText('Reconnect and tap Resume'),
    ],
  },
];
