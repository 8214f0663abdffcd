import type { HelpTopic } from '../../navigation/routes';
import type { Capabilities } from '../../ports/device';
import { formatDriveFormats } from '../../ui/errorMessages';
import { LICENCE_SECTIONS } from './licences';
import { getPrivacySections, getTermsSections } from './legalArticles';
import type { HelpSection } from './types';

export const HELP_TITLES: Record<HelpTopic, string> = {
  drives: 'Which drives work',
  restore: 'Getting photos back',
  privacy: 'Privacy',
  terms: 'Terms of Use',
  licences: 'Licences',
};

function getDriveSections(capabilities: Capabilities): HelpSection[] {
  return [
    {
      title: 'Connecting',
      paragraphs: [
        'A USB-C drive or SSD plugs straight into a phone with a USB-C port. A phone with the older port needs a powered adapter, and so do many hard disks.',
        "If your phone's Files app can open the drive and save to it, this app can use it.",
      ],
    },
    {
      title: 'Formats',
      paragraphs: [
        `Use a drive formatted as ${formatDriveFormats(capabilities)}. exFAT is the best choice if your phone reads it: it holds files of any size, and works with Windows and Mac.`,
        "FAT32 can't hold a file of 4 GB or more, such as a long video.",
      ],
    },
    {
      title: 'Formatting a drive as exFAT',
      warning: 'Formatting erases everything on the drive, your backup included.',
      steps: [
        'Plug the drive into a computer and copy everything on it to the computer.',
        'On Windows, right-click the drive in File Explorer and choose Format. On a Mac, select it in Disk Utility and choose Erase.',
        'Choose exFAT and confirm.',
        'Copy your files back, plug the drive into your phone and choose the folder again.',
      ],
    },
    {
      title: 'More than one drive',
      paragraphs: [
        'Any drive can fail or get lost. Before you clear your phone, back up to a second drive too. Add it in Settings under Change destination. Each drive has its own status.',
      ],
    },
  ];
}

function getRestoreSections({ hasLivePhotos, hasEditedVersions }: Capabilities): HelpSection[] {
  return [
    {
      title: 'Your backup is ordinary files',
      paragraphs: [
        "Each album is a folder of original photos and videos, and All Photos is sorted by year and month. You don't need this app or Pro to open them.",
        ...(hasLivePhotos
          ? [
              'A Live Photo is a still and a short video with the same name. Import both together on a Mac to join them again.',
            ]
          : []),
        ...(hasEditedVersions
          ? ['An edited version sits next to its original, with "_edited" in its name.']
          : []),
      ],
    },
    {
      title: 'Back onto a phone',
      steps: [
        'Plug in the drive and open the Files app.',
        'Open your backup folder and select the photos and videos.',
        hasLivePhotos
          ? 'Tap Share, then save them to your library.'
          : "Copy them to the phone's Pictures folder.",
      ],
    },
    {
      title: 'Onto a computer',
      paragraphs: ['Plug in the drive and copy the folders, or import them into any photo app.'],
    },
    {
      title: 'Moving to a new phone',
      steps: [
        'Install this app, plug in the drive and choose the same folder.',
        'When the app finds your backup, choose to continue it.',
        'Select the same albums and tap Sync All. Files already on the drive are recognised and not copied again, and the rest are left alone.',
      ],
    },
  ];
}

export function getHelpSections(topic: HelpTopic, capabilities: Capabilities): HelpSection[] {
  switch (topic) {
    case 'drives':
      return getDriveSections(capabilities);
    case 'restore':
      return getRestoreSections(capabilities);
    case 'privacy':
      return getPrivacySections(capabilities);
    case 'terms':
      return getTermsSections(capabilities);
    case 'licences':
      return LICENCE_SECTIONS;
  }
}
