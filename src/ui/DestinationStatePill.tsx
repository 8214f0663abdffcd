import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { DestinationState } from '../destination/types';
import { Pill, type PillProps } from './Pill';

const STATE_PILLS: Record<DestinationState, PillProps> = {
  connected: { label: 'Connected', tone: 'success', icon: Check },
  missing: { label: 'Not found', tone: 'neutral', icon: Unplug },
  stale: { label: 'Needs re-pick', tone: 'warning', icon: TriangleAlert },
  otherInstallation: { label: 'Other phone', tone: 'warning', icon: TriangleAlert },
  newerFormat: { label: 'Needs update', tone: 'warning', icon: TriangleAlert },
};

export function DestinationStatePill({ state }: { state: DestinationState }) {
  return <Pill {...STATE_PILLS[state]} />;
}
