import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ItemStatus } from '../../library/types';
import type { MediaType, ResourceKind } from '../../ports/photoLibrary';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';

export const STATUS_BADGES: Record<ItemStatus, { label: string; icon: IconComponent; tone: Tone }> = {
  backedUp: { label: 'Backed up', icon: Check, tone: 'success' },
  pending: { label: 'Pending', icon: ArrowUp, tone: 'neutral' },
  failed: { label: 'Failed', icon: X, tone: 'danger' },
  cloudOnly: { label: 'In iCloud', icon: Cloud, tone: 'accent' },
  flagged: { label: 'Flagged', icon: Flag, tone: 'warning' },
};

export const MEDIA_TYPE_LABELS: Record<MediaType, string> = {
  photo: 'Photo',
  livePhoto: 'Live Photo',
  rawPhoto: 'RAW photo',
  video: 'Video',
};

export const RESOURCE_KIND_LABELS: Record<ResourceKind, string> = {
  photo: 'Original',
  video: 'Original',
  pairedVideo: 'Live Photo video',
  alternatePhoto: 'Second original',
  editedPhoto: 'Edited version',
  editedVideo: 'Edited version',
  editedPairedVideo: 'Edited Live Photo video',
  adjustmentData: 'List of edits',
};
