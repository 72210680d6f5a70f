import { Card, CardList, Column, GroupedList, IconTile, ListRow, Row, Text } from '../../components/ui';
import { IMPORT_FIELDS } from '../../domain/horseImport/columns';
import { SEX_LABELS } from '../../domain/horses/schema';
import { formatShortPedigree } from '../../domain/horses/summary';
import { formatInteger, joinDetails } from '../../domain/text/format';
import { formatDate } from '../../domain/time/format';

function ErrorRow({ error }) {
  return (
    <Card>
      <Row gap="md" accessible>
        <IconTile icon="alert-outline" tone="danger" />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {joinDetails([`Row ${error.rowNumber}`, error.name, IMPORT_FIELDS[error.field]?.label])}
          </Text>
          <Text variant="caption" color="textMuted">
            {error.message}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function HorseRow({ horse, isNew }) {
  const birth = horse.dateOfBirth ? formatDate(horse.dateOfBirth, 'd MMM yyyy') : horse.birthYear;
  return (
    <CardList>
      <ListRow
        title={horse.name}
        titleVariant="horseName"
        subtitle={joinDetails([SEX_LABELS[horse.sex], birth, horse.colour, formatShortPedigree(horse)])}
        leading={<IconTile icon={isNew ? 'plus' : 'check'} tone={isNew ? 'primary' : 'neutral'} />}
      />
    </CardList>
  );
}

function buildSection(title, items, renderItem) {
  return { title: `${title} · ${formatInteger(items.length)}`, items, renderItem };
}

/** The rows of an import by outcome. It is empty until there is a `preview`. */
export function PreviewList({ preview, header }) {
  const { validationErrors = [], newHorses = [], existingHorses = [] } = preview ?? {};
  const sections = [
    buildSection('Left out until corrected', validationErrors, (error) => <ErrorRow error={error} />),
    buildSection('Will be added', newHorses, (horse) => <HorseRow horse={horse} isNew />),
    buildSection('Already in your stable', existingHorses, (horse) => <HorseRow horse={horse} />),
  ];

  return <GroupedList sections={sections} hasSeparateCards ListHeaderComponent={header} />;
}
