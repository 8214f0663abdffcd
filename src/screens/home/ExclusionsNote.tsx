import { useCapabilities } from '../../queries/useDevice';
import { useSettings } from '../../queries/useSettings';
import { Footnote } from '../../ui/Footnote';
import { getLibraryExclusions } from '../../ui/libraryExclusions';

/** What "Everything is backed up" leaves out on this phone. */
export function ExclusionsNote() {
  const capabilities = useCapabilities();
  const { hasLivePhotos, hasEditedVersions } = capabilities;
  const settings = useSettings();
  const sentences = [
    getLibraryExclusions(capabilities),
    hasLivePhotos && settings?.shouldExportLivePhotoVideo === false && 'Live Photo videos are switched off.',
    hasEditedVersions &&
      settings?.shouldExportEditedVersions === false &&
      'Edited versions are switched off.',
  ].filter(Boolean);
  return <Footnote>{sentences.join(' ')}</Footnote>;
}
