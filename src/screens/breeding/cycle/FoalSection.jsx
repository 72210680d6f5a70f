import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { HorseCard } from '../../../components/horses/HorseCard';
import { Button, Card, Column, Section, Text } from '../../../components/ui';
import { isFoalOf } from '../../../domain/breeding/parentage';
import { selectHorses } from '../../../store/horses/selectors';
import { selectIsStaff } from '../../../store/session/selectors';

/** The foal that `parentage` and `dateOfBirth` describe, or the offer to add it. */
export function FoalSection({ parentage, dateOfBirth }) {
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  const initialFields = { ...parentage, dateOfBirth };
  const foals = useSelector(selectHorses).filter((horse) => isFoalOf(horse, initialFields));
  const openForm = () => navigation.navigate('HorseEdit', { initialFields });

  if (foals.length > 0) {
    return (
      <Section
        title="Foal"
        actionTitle={isStaff ? 'Add another' : null}
        actionLabel="Add another foal"
        onAction={openForm}
      >
        {foals.map((foal) => (
          <HorseCard key={foal.id} horse={foal} />
        ))}
      </Section>
    );
  }
  return (
    isStaff && (
      <Card>
        <Column gap="md">
          <Text color="textMuted">
            Give the foal a profile. Its date of birth and pedigree are filled in for you.
          </Text>
          <Button title="Add the foal" icon="plus" onPress={openForm} />
        </Column>
      </Card>
    )
  );
}
