import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../../ui/images/app-icon.png';

/** Continues the native launch screen while the database opens. */
export function SplashScreen() {
  return (
    <View style={styles.screen}>
      <Image accessible role="img" aria-label="Photo Backup USB" source={appIcon} style={styles.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { width: 112, height: 112, borderRadius: 25 },
});
