import { Switch as NativeSwitch, StyleSheet } from 'react-native';
import { ListRow } from './ListRow';
import { useColors } from './theme';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** `label` is read by screen readers only. */
export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps) {
  const colors = useColors();
  return (
    <NativeSwitch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ false: colors.switchTrack, true: colors.accentFill }}
      thumbColor={colors.onFill}
      style={styles.switch}
    />
  );
}

interface SwitchRowProps extends Omit<SwitchProps, 'label'> {
  title: string;
  subtitle?: string;
}

export function SwitchRow({ title, subtitle, ...switchProps }: SwitchRowProps) {
  return <ListRow title={title} subtitle={subtitle} control={<Switch label={title} {...switchProps} />} />;
}

const styles = StyleSheet.create({
  // React Native aligns the iOS switch to the start of its parent.
  switch: { alignSelf: 'center' },
});
