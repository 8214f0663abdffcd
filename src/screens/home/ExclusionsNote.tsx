import { useCapabilities } from '../../queries/useDevice';
import { useSettings } from '../../queries/useSettings';
import { Footnote } from '../../ui/Footnote';

/** What "Everything is backed up" leaves out on this phone. */
export function ExclusionsNote() {
  const { hasHiddenAlbum, hasLivePhotos, hasEditedVersions } = useCapabilities();
  const settings = useSettings();
  const sentences = [
    hasHiddenAlbum && "Hidden and Shared Albums aren't included.",
    hasLivePhotos && settings?.shouldExportLivePhotoVideo === false && 'Live Photo videos are switched off.',
    hasEditedVersions &&
      settings?.shouldExportEditedVersions === false &&
      'Edited versions are switched off.',
  ].filter(Boolean);
  return sentences.length > 0 && <Footnote>{sentences.join(' ')}</Footnote>;
}
