import { CONNECTED, holdRunAt, selectAlbums, tap, waitForText, type Scenario } from './blocks';

export const readmeScenarios: Scenario[] = [
  {
    name: 'readme-copying',
    // Android lists exact sizes. The estimates on iOS are far above the sample files' sizes.
    platform: 'android',
    arrange: [...CONNECTED, selectAlbums(['Dolomites', 'Summer in Crete', 'Morocco']), holdRunAt(21)],
    steps: [tap('button', 'Sync All'), waitForText('21 of')],
  },
];
