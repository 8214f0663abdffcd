import { useRootNavigation, type HelpTopic } from '../../navigation/routes';
import { IconTile, type IconComponent } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { HELP_TITLES } from './helpArticles';

export function HelpRow({ topic, icon }: { topic: HelpTopic; icon?: IconComponent }) {
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={HELP_TITLES[topic]}
      leading={icon && <IconTile icon={icon} size={32} />}
      onPress={() => {
        navigation.navigate('Help', { topic });
      }}
    />
  );
}
