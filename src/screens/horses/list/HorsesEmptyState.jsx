import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, EmptyState } from '../../../components/ui';
import { selectIsStaff } from '../../../store/session/selectors';

export function HorsesEmptyState() {
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);

  if (!isStaff) {
    return (
      <EmptyState
        title="No horses shared yet"
        message="Horses appear here when the stable’s manager shares them with you."
      />
    );
  }
  return (
    <EmptyState
      title="Add your first horse."
      message="Keep pedigree, tack, feed and notes together, where the whole team can find them."
    >
      <Button title="Add a horse" icon="plus" onPress={() => navigation.navigate('HorseEdit')} />
      <Button
        title="Import from a spreadsheet"
        variant="plain"
        onPress={() => navigation.navigate('HorseImport')}
      />
    </EmptyState>
  );
}
