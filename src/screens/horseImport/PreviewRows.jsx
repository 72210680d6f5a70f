import { Card, CardList, Column, IconTile, ListRow, Row, SectionHeader, Text } from '../../components/ui';
import { IMPORT_FIELDS } from '../../domain/horseImport/columns';
import { SEX_LABELS } from '../../domain/horses/schema';
import { formatShortPedigree } from '../../domain/horses/summary';
import { formatInteger, joinDetails } from '../../domain/text/format';
import { formatDate } from '../../domain/time/format';

function buildSection(title, type, values) {
  const rows = values.map((value, index) => ({ id: `${type}/${index}`, type, value }));
  return rows.length > 0
    ? [{ id: type, type: 'header', value: `${title} · ${formatInteger(rows.length)}` }, ...rows]
    : [];
}

export function buildPreviewRows({ validationErrors, newHorses, existingHorses }) {
  return [
    ...buildSection('Left out until corrected', 'error', validationErrors),
    ...buildSection('Will be added', 'new', newHorses),
    ...buildSection('Already in your stable', 'existing', existingHorses),
  ];
}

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

export function PreviewRow({ row: { type, value } }) {
  if (type === 'header') {
    return <SectionHeader title={value} />;
  }
  return type === 'error' ? <ErrorRow error={value} /> : <HorseRow horse={value} isNew={type === 'new'} />;
}
