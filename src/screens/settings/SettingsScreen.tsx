import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { useActiveDestination } from '../../queries/useDestinations';
import { useEntitlement } from '../../queries/useEntitlement';
import { useSettings } from '../../queries/useSettings';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { HelpRow } from '../about/HelpRow';
import { BackupSection } from './BackupSection';
import { DriveSection } from './DriveSection';
import { ProSection } from './ProSection';

const WIDE_CONTENT_WIDTH = 960;

export function SettingsScreen() {
  const navigation = useRootNavigation();
  const { data: entitlement } = useEntitlement();
  const settings = useSettings();
  const destination = useActiveDestination();
  const { isWide } = useLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <Screen kind="tab" title="Settings" maxContentWidth={isWide ? WIDE_CONTENT_WIDTH : undefined}>
      {entitlement && settings && destination !== undefined && (
        <View style={isWide ? styles.columns : styles.column}>
          <View style={columnStyle}>
            <ProSection entitlement={entitlement} />
            <BackupSection settings={settings} isLocked={entitlement.status === 'free'} />
          </View>
          <View style={columnStyle}>
            <DriveSection destination={destination} />
            <ListSection title="Help">
              <HelpRow topic="drives" />
              <HelpRow topic="restore" />
              <ListRow
                title="About"
                onPress={() => {
                  navigation.navigate('About');
                }}
              />
            </ListSection>
          </View>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  column: { gap: spacing.md },
  wideColumn: { flexGrow: 1, flexBasis: 320 },
});
