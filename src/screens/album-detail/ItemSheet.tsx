import File from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import Folder from 'lucide-react-native/icons/folder';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet } from 'react-native';
import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import type { ItemDetail, ItemFile } from '../../library/types';
import type { RootScreenProps } from '../../navigation/routes';
import { useDismissButton } from '../../navigation/useDismissButton';
import type { Capabilities } from '../../ports/device';
import { useItemDetail } from '../../queries/useAlbums';
import { useActiveDestination } from '../../queries/useDestinations';
import { useCapabilities, useCurrentTime } from '../../queries/useDevice';
import { EmptyState } from '../../ui/EmptyState';
import { getErrorMessage } from '../../ui/errorMessages';
import { formatBytes, formatDateTime, formatDrivePath, formatVideoDuration } from '../../ui/format';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Placeholder } from '../../ui/Placeholder';
import { Screen } from '../../ui/Screen';
import { useIllustrationHeight } from '../../ui/StatusHero';
import { Text } from '../../ui/Text';
import { radii } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { useLayout } from '../../ui/useLayout';
import { MEDIA_TYPE_LABELS, RESOURCE_KIND_LABELS, STATUS_BADGES } from './itemLabels';

function getStatusExplanation(item: ItemDetail, capabilities: Capabilities): string {
  switch (item.status) {
    case 'backedUp':
      return 'Copied to your drive in full quality.';
    case 'pending':
      return item.files.length > 0
        ? 'The next sync of this album checks for changes and copies what is missing.'
        : "Not in this album's folder on the drive yet. The next sync of this album copies it.";
    case 'failed':
      return getErrorMessage(item.errorCode ?? 'unknown', capabilities);
    case 'cloudOnly':
      return getErrorMessage(item.errorCode ?? 'cloudOnly', capabilities);
    case 'flagged':
      if (item.files.some(({ isDamaged }) => isDamaged))
        return 'It left this album, and its copy on your drive is missing or damaged.';
      return item.isOnPhone
        ? 'It left this album, and is still on your phone.'
        : 'No longer on your phone. The copy on your drive may be the only one.';
  }
}

function splitPath(relativePath: string): { directoryPath: string; fileName: string } {
  const nameIndex = relativePath.lastIndexOf('/') + 1;
  return { directoryPath: relativePath.slice(0, nameIndex), fileName: relativePath.slice(nameIndex) };
}

function FileRow({ file: { relativePath, kind, byteSize, isDamaged } }: { file: ItemFile }) {
  return (
    <ListRow
      title={splitPath(relativePath).fileName}
      titleVariant="bodyStrong"
      subtitle={`${RESOURCE_KIND_LABELS[kind]} · ${isDamaged ? 'Missing or damaged' : formatBytes(byteSize)}`}
      subtitleColor={isDamaged ? 'danger' : 'secondaryText'}
      leading={<IconTile icon={isDamaged ? FileX : File} tone={isDamaged ? 'danger' : 'neutral'} />}
    />
  );
}

function FileList({ files }: { files: ItemFile[] }) {
  const destination = useActiveDestination();
  if (files.length === 0 || !destination) return null;
  const directoryPaths = new Set(files.map(({ relativePath }) => splitPath(relativePath).directoryPath));
  return (
    <ListSection title="On your drive">
      {[...directoryPaths].map((directoryPath) => (
        <ListRow
          key={directoryPath}
          title={formatDrivePath(destination, directoryPath)}
          titleVariant="body"
          leading={<IconTile icon={Folder} />}
        />
      ))}
      {files.map((file) => (
        <FileRow key={file.relativePath} file={file} />
      ))}
    </ListSection>
  );
}

function ItemContent({ item, previewHeight }: { item: ItemDetail; previewHeight: number }) {
  const capabilities = useCapabilities();
  const currentTime = useCurrentTime();
  const { assetId, isOnPhone, relativePath, creationDate, mediaType, durationMs, files } = item;
  const { label, icon, tone } = STATUS_BADGES[item.status];
  const allPhotosItem = useItemDetail(ALL_PHOTOS_ID, assetId);
  const isOnlyInAllPhotos = item.status === 'pending' && allPhotosItem?.status === 'backedUp';
  return (
    <>
      <Thumbnail
        assetId={isOnPhone ? assetId : null}
        relativePath={relativePath}
        size={previewHeight}
        radius={radii.card}
        style={styles.preview}
      />
      <ListSection>
        {isOnlyInAllPhotos && (
          <ListRow
            title="Backed up in All Photos"
            titleVariant="headline"
            leading={<IconTile icon={STATUS_BADGES.backedUp.icon} tone="success" />}
          />
        )}
        <ListRow
          title={label}
          titleVariant="headline"
          subtitle={getStatusExplanation(item, capabilities)}
          leading={<IconTile icon={icon} tone={tone} />}
        />
        <ListRow
          title="Taken"
          titleVariant="body"
          trailing={
            <Text color="secondaryText">
              {creationDate === null ? 'No date' : formatDateTime(creationDate, currentTime)}
            </Text>
          }
        />
        {mediaType === 'video' && (
          <ListRow
            title="Length"
            titleVariant="body"
            trailing={<Text color="secondaryText">{formatVideoDuration(durationMs)}</Text>}
          />
        )}
      </ListSection>
      <FileList files={isOnlyInAllPhotos && files.length === 0 ? allPhotosItem.files : files} />
    </>
  );
}

export function ItemSheet({ route }: RootScreenProps<'ItemSheet'>) {
  const item = useItemDetail(route.params.albumId, route.params.assetId);
  const previewHeight = useIllustrationHeight(useLayout().isWide ? 380 : 280);
  useDismissButton('Done', item ? MEDIA_TYPE_LABELS[item.mediaType] : '');
  return (
    <Screen>
      {item === undefined && <Placeholder height={previewHeight} radius={radii.card} />}
      {item === null && <EmptyState icon={ImageOff} tone="neutral" title="No longer in this album" />}
      {item && <ItemContent item={item} previewHeight={previewHeight} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%' },
});
