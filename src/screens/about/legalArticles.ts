import { TRIAL_DAY_COUNT } from '../../entitlement/deriveEntitlement';
import type { Capabilities } from '../../ports/device';
import type { HelpSection } from './types';

export function getPrivacySections({ storeName, hasCloudOriginals }: Capabilities): HelpSection[] {
  return [
    {
      title: 'Your photos go only to your drive',
      paragraphs: [
        'The app reads your photos and videos to show them and to copy them to the folder you choose. It never changes or deletes anything in your library.',
        'There is no account, no analytics and no advertising. The app has no server, so we receive nothing from it.',
      ],
    },
    {
      title: 'What the app stores',
      paragraphs: [
        'On your phone: your settings, your plan, small previews and a record of what was backed up. Deleting the app deletes them.',
        'On your drive: your files, and a hidden folder that identifies the backup and lets you check it.',
        "The app doesn't encrypt the copies. Anyone who has the drive can open them and see when and where they were taken.",
      ],
    },
    {
      title: 'When the internet is used',
      paragraphs: [
        `To show prices, and to make and check purchases with your ${storeName} account. The app never sees your payment details.`,
        ...(hasCloudOriginals
          ? [
              'If you turn on Download from iCloud, your phone also fetches originals from your own iCloud library.',
            ]
          : []),
      ],
    },
  ];
}

export function getTermsSections({ storeName, hasDesktopEdition }: Capabilities): HelpSection[] {
  return [
    {
      title: 'Trial and free use',
      paragraphs: [
        `Everything is unlocked for ${TRIAL_DAY_COUNT} days from the first launch, and nothing is charged when that ends.`,
        'After that, browsing albums and backup status stays free. Backing up, auto-sync, deep compare, checking a drive and deleting from it need Pro.',
      ],
    },
    {
      title: 'Pro',
      paragraphs: [
        `Pro is a monthly subscription, a yearly subscription or a one-time lifetime purchase, charged to your ${storeName} account at the price shown. The store's own terms apply, and the store handles refunds.`,
        `A subscription renews automatically until you cancel it in your ${storeName} account. Cancel at least 24 hours before the period ends to avoid the next charge.`,
        ...(hasDesktopEdition
          ? ['One purchase covers iPhone, iPad and Macs with Apple silicon on the same account.']
          : []),
        'The app confirms Pro with the store when you open it. Without a connection, Pro keeps working for 7 days from the last confirmation.',
      ],
    },
    {
      title: 'Your files',
      paragraphs: [
        'Your files are yours. They stay on your drive and open without this app, whether or not you have Pro.',
        'Drives can fail or get lost. Check your backup and keep a second copy before you delete originals. As far as the law allows, the app is provided as is, without warranty.',
      ],
    },
  ];
}
