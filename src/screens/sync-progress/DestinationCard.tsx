import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useActiveDestination } from '../../queries/useDestinations';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function DestinationCard() {
  const destination = useActiveDestination();
  if (!destination) return null;
  return (
    <Card isFlush>
      <ListRow
        leading={<IconTile icon={HardDrive} size={34} />}
        title={destination.volumeName}
        titleVariant="bodyStrong"
        titleLineCount={1}
        subtitle={destination.displayPath}
      />
    </Card>
  );
}
