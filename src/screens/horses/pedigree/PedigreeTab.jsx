import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { HorseCard } from '../../../components/horses/HorseCard';
import { PedigreeTree } from '../../../components/horses/PedigreeTree';
import { Badge, Button, Row, SectionHeader, Text } from '../../../components/ui';
import { listRepeatedAncestors } from '../../../domain/pedigree/repeats';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { selectHorse } from '../../../store/horses/selectors';
import { selectOffspring, selectPedigree } from '../../../store/pedigree/selectors';
import { selectIsStaff } from '../../../store/session/selectors';
import { AncestorSheet } from './AncestorSheet';

function OffspringList({ horseId }) {
  const { visibleItems, showNextPage } = usePagedItems(
    useSelector((state) => selectOffspring(state, horseId)),
  );
  return (
    <>
      {visibleItems.length > 0 && <SectionHeader title="Offspring in this stable" />}
      {visibleItems.map((horse) => (
        <HorseCard key={horse.id} horse={horse} />
      ))}
      {showNextPage && <Button title="Show more offspring" variant="secondary" onPress={showNextPage} />}
    </>
  );
}

export function PedigreeTab({ horseId }) {
  const navigation = useNavigation();
  const horse = useSelector((state) => selectHorse(state, horseId));
  const pedigree = useSelector((state) => selectPedigree(state, horseId));
  const isStaff = useSelector(selectIsStaff);
  const [editedPath, setEditedPath] = useState(null);
  const repeatedAncestors = listRepeatedAncestors(pedigree);

  return (
    <>
      <PedigreeTree
        pedigree={pedigree}
        repeatedPaths={repeatedAncestors.flatMap(({ paths }) => paths)}
        onOpen={(ancestorId) => navigation.push('HorseDetail', { horseId: ancestorId })}
        onEdit={isStaff ? setEditedPath : undefined}
      />
      {repeatedAncestors.map(({ name, paths, notation, description }) => (
        <Row key={paths[0]} gap="sm" isWrapping accessible>
          <Badge label={`${name} ${notation}`} tone="accent" />
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </Row>
      ))}
      <OffspringList horseId={horseId} />
      <AncestorSheet horse={horse} pedigree={pedigree} path={editedPath} onPathChange={setEditedPath} />
    </>
  );
}
