import type { Capabilities } from '../ports/device';
import type { ErrorCode } from '../ports/errors';

/** The drive formats that the phone can write to, as a phrase. */
export function formatDriveFormats(capabilities: Capabilities): string {
  return capabilities.supportsApfs ? 'exFAT, FAT32 or APFS' : 'exFAT or FAT32';
}

/** What happened and what to do next, in the user's words. */
export function getErrorMessage(code: ErrorCode, capabilities: Capabilities): string {
  const { hasCloudOriginals, storeName } = capabilities;
  const messages: Record<ErrorCode, string> = {
    driveUnavailable: "The drive isn't connected. Plug it in and try again.",
    bookmarkStale: 'The app can no longer open the backup folder. Choose the folder again.',
    driveIoError: "The drive didn't respond as it should. Check the cable and the power, then try again.",
    driveFull: 'The drive is full. Free up space on it, or choose another drive.',
    directoryFull: 'This folder holds as many files as a FAT32 drive allows. An exFAT drive can hold more.',
    fileTooLarge:
      "This drive is formatted as FAT32, which can't hold files of 4 GB or more. An exFAT drive can.",
    notWritable: `This folder can't be written to. Use a drive formatted as ${formatDriveFormats(capabilities)}.`,
    notFound: "A file or folder wasn't where the app left it on the drive. Try again.",
    alreadyExists: 'Another file with the same name is in the way, and was left as it is. Try again.',
    invalidPath: "The drive doesn't accept this file or folder name.",
    sizeMismatch: 'The copy came out incomplete. Check the cable and try again.',
    fileDamaged:
      "The copy on the drive is missing or damaged, and the original isn't on this phone to repair it.",
    fileChanged: "This file has changed on the drive since it was backed up, so it wasn't deleted.",
    selectionChanged:
      'These copies changed while you were deciding, so nothing was deleted. Review them and try again.',
    cloudLocation: 'That folder is in cloud storage. Choose one on your drive.',
    libraryLocation: "That folder holds this phone's own photos. Choose a folder on your drive.",
    otherInstallation:
      "This folder holds another phone's backup. Continue that backup, or choose another folder.",
    newerFormat: 'This backup was made by a newer version of the app. Update the app to continue.',
    permissionDenied: "The app isn't allowed to read your photos. Allow photo access in system settings.",
    locationPermissionDenied:
      'Copies would lose the place where they were taken. Allow full photo access in system settings.',
    assetNotFound: 'This photo or video is no longer on your phone.',
    sourceUnreadable: "Your phone couldn't read this photo or video. Check that it opens, then try again.",
    cloudOnly: hasCloudOriginals
      ? 'The original is only in iCloud. Download it to back it up.'
      : "The original isn't stored on this phone.",
    networkUnavailable: hasCloudOriginals
      ? "The original couldn't be downloaded from iCloud. Connect to the internet and try again."
      : "Your phone isn't connected to the internet. Connect and try again.",
    phoneStorageFull: 'Your phone has no space left to work in. Free up a little space and try again.',
    storeUnavailable: "Couldn't reach the store — try again",
    purchaseUnverified: `The purchase couldn't be confirmed with ${storeName === 'App Store' ? 'the App Store' : storeName}. Try restoring your purchases.`,
    entitlementRequired: 'This needs Pro. Browsing albums and backup status stays free.',
    cancelled: 'This was stopped before it finished.',
    runInProgress: 'A sync is running. Let it finish or stop it, then try again.',
    invalidPayload: "Your phone gave an answer that the app couldn't understand. Try again.",
    databaseError:
      "The app couldn't read or save its records. Check that your phone has free space, then try again.",
    databaseDamaged:
      "The app's records on this phone are damaged. Reinstall the app and choose the same folder: it will recognise the files on your drive.",
    unknown: 'Something unexpected went wrong. Try again.',
  };
  return messages[code];
}
