import { useSelector } from 'react-redux';
import { Badge, Card, CardList, Column, Row, Section, Text, ValueRow } from '../../../components/ui';
import { formatAge } from '../../../domain/horses/age';
import { formatHands } from '../../../domain/horses/height';
import { formatMicrochip } from '../../../domain/horses/microchip';
import { formatSex } from '../../../domain/horses/summary';
import { useToday } from '../../../hooks/useClock';
import { selectHorse } from '../../../store/horses/selectors';

function Metric({ label, value }) {
  return (
    <Column isFlexible align="center" accessible>
      <Text variant="bodyStrong" align="center">
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}

export function OverviewTab({ horseId }) {
  const horse = useSelector((state) => selectHorse(state, horseId));
  const today = useToday();
  const { heightCm, microchip, registrationNumbers, tags } = horse;

  return (
    <>
      <Card>
        <Row align="flex-start">
          <Metric label="Age" value={formatAge(horse, today)} />
          <Metric label="Sex" value={formatSex(horse, today)} />
          <Metric label={heightCm ? `${heightCm} cm` : 'Height'} value={heightCm && formatHands(heightCm)} />
          <Metric label="Colour" value={horse.colour} />
        </Row>
      </Card>
      {(microchip || registrationNumbers.length > 0) && (
        <Section title="Identification">
          <CardList>
            {microchip && (
              <ValueRow label="Microchip" value={formatMicrochip(microchip)} copyText={microchip} />
            )}
            {registrationNumbers.map(({ body, number }, index) => (
              <ValueRow key={index} label={body} value={number} copyText={number} />
            ))}
          </CardList>
        </Section>
      )}
      {tags.length > 0 && (
        <Section title="Tags">
          <Row gap="sm" isWrapping>
            {tags.map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
