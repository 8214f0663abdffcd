import { useLayoutEffect } from 'react';
import { TextButton } from '../ui/Button';
import { HeaderItem } from './HeaderItem';
import { useRootNavigation } from './routes';

/** Replaces the header's back button with a button named `label` that goes back. Null shows neither. */
export function useDismissButton(label: string | null, title = ''): void {
  const navigation = useRootNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: title === '' ? () => null : title,
      headerBackVisible: false,
      headerLeft: () => null,
      headerRight: () =>
        label !== null && (
          <HeaderItem>
            <TextButton
              label={label}
              variant="headline"
              onPress={() => {
                navigation.goBack();
              }}
            />
          </HeaderItem>
        ),
    });
  }, [navigation, label, title]);
}
