import { EXPIRED, ONBOARDED, tap, waitForText, type Scenario } from './blocks';

/** The dialogs that the preview draws in place of the phone's system. */
export const systemDialogScenarios: Scenario[] = [
  {
    name: 'system-permission',
    arrange: [],
    steps: [
      tap('button', 'Continue'),
      tap('button', 'Set up photo access'),
      waitForText('Allow Full Access'),
    ],
  },
  {
    name: 'system-picker',
    arrange: ONBOARDED,
    steps: [
      tap('button', 'Choose a folder on your drive'),
      tap('button', 'Choose folder'),
      waitForText('Locations'),
    ],
  },
  {
    name: 'system-purchase',
    arrange: EXPIRED,
    steps: [tap('button', 'Sync All'), tap('button', 'Subscribe for'), waitForText('Nothing is charged')],
  },
];
