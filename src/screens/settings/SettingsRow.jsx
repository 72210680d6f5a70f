import { useNavigation } from '@react-navigation/native';
import { IconTile, ListRow } from '../../components/ui';

/** A row that opens the screen `routeName`, or calls `onPress`. */
export function SettingsRow({ title, subtitle, icon, tone, routeName, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      label={title}
      subtitle={subtitle}
      accessibilityHint={subtitle}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}
