import {
  advanceClock,
  chooseDestination,
  holdCalls,
  makeReadOnly,
  ONBOARDED,
  reinstallApp,
  revokeBookmarks,
  runSync,
  SYNCED,
  tap,
  unplugDrive,
  waitForText,
  type Scenario,
} from './blocks';

const OPEN_GUIDANCE = tap('button', 'Choose a folder on your drive');
const OPEN_PICKER = [OPEN_GUIDANCE, tap('button', 'Choose folder')];
const TWO_DRIVES = [
  ...SYNCED,
  advanceClock({ days: 3 }),
  chooseDestination('Family Archive'),
  runSync(),
  unplugDrive(),
];

export const destinationScenarios: Scenario[] = [
  {
    name: 'destination-guidance',
    isMain: true,
    arrange: ONBOARDED,
    steps: [OPEN_GUIDANCE, waitForText('Choose a backup folder')],
  },
  {
    name: 'destination-checking',
    arrange: [...ONBOARDED, holdCalls('drive.writeTextFile')],
    steps: [...OPEN_PICKER, tap('button', 'Travel SSD'), waitForText('Checking the folder')],
  },
  {
    name: 'destination-cancelled',
    arrange: ONBOARDED,
    steps: [...OPEN_PICKER, tap('button', 'Cancel'), waitForText('No folder was chosen')],
  },
  {
    name: 'destination-not-writable',
    isMain: true,
    arrange: [...ONBOARDED, makeReadOnly()],
    steps: [...OPEN_PICKER, tap('button', 'Travel SSD'), waitForText("can't be written to")],
  },
  {
    name: 'destination-cloud',
    arrange: ONBOARDED,
    steps: [...OPEN_PICKER, tap('button', 'Cloud storage'), waitForText('That folder is in cloud storage')],
  },
  {
    name: 'destination-phone-storage',
    arrange: ONBOARDED,
    steps: [...OPEN_PICKER, tap('button', 'On this phone'), waitForText('Use a folder on this phone?')],
  },
  {
    name: 'destination-existing-backup',
    arrange: [...SYNCED, reinstallApp(), ...ONBOARDED],
    steps: [...OPEN_PICKER, tap('button', 'Travel SSD'), waitForText('A backup is already here')],
  },
  {
    name: 'destination-known-drives',
    isMain: true,
    arrange: TWO_DRIVES,
    steps: [tap('button', 'Connected'), waitForText('Other drives')],
  },
  {
    name: 'destination-forget',
    arrange: TWO_DRIVES,
    steps: [
      tap('button', 'Connected'),
      tap('button', 'Forget Travel SSD'),
      waitForText('No file is deleted'),
    ],
  },
  {
    name: 'destination-re-pick',
    arrange: [...SYNCED, revokeBookmarks()],
    steps: [tap('button', 'Choose the folder again'), waitForText('Pick the same folder')],
  },
];
