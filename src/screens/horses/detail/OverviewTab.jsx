import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Badge, Card, CardList, Column, Notice, Row, Section, Text, ValueRow } from '../../../components/ui';
import { formatAge } from '../../../domain/horses/age';
import { formatHands } from '../../../domain/horses/height';
import { formatMicrochip, formatRegistrationNumber } from '../../../domain/horses/microchip';
import { formatSex } from '../../../domain/horses/summary';
import { formatDate } from '../../../domain/time/format';
import { useToday } from '../../../hooks/useClock';
import { selectHorse } from '../../../store/horses/selectors';
import { selectIsStaff } from '../../../store/session/selectors';
import { HorseContactsCard } from '../../contacts/HorseContactsCard';
import { HorseCareCard } from '../../tasks/HorseCareCard';
import { PinnedNotes } from '../notes/PinnedNotes';

function Metric({ label, value }) {
  return (
    <Column isFlexible align="center" accessible>
      <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={1.3}>
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Column>
  );
}

function Details({ horse }) {
  const details = [
    { label: 'Born', value: horse.dateOfBirth ? formatDate(horse.dateOfBirth) : horse.birthYear },
    { label: 'Breed', value: horse.breed },
    { label: 'Stall', value: horse.stallName },
  ].filter(({ value }) => value);
  if (details.length === 0) {
    return null;
  }
  return (
    <Section title="Details">
      <CardList>
        {details.map((detail) => (
          <ValueRow key={detail.label} {...detail} />
        ))}
      </CardList>
    </Section>
  );
}

export function OverviewTab({ horseId, onSelectTab }) {
  const horse = useSelector((state) => selectHorse(state, horseId));
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  const today = useToday();
  const { heightCm, microchip, registrationNumbers, tags } = horse;
  const hasIdentification = microchip !== null || registrationNumbers.length > 0;

  return (
    <>
      <PinnedNotes horseId={horseId} onPress={() => onSelectTab('notes')} />
      <Card>
        <Row align="flex-start">
          <Metric label="Age" value={formatAge(horse, today)} />
          <Metric label="Sex" value={formatSex(horse, today)} />
          <Metric label={heightCm ? `${heightCm} cm` : 'Height'} value={heightCm && formatHands(heightCm)} />
          <Metric label="Colour" value={horse.colour} />
        </Row>
      </Card>
      {tags.length > 0 && (
        <Row gap="sm" isWrapping>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} icon="tag-outline" />
          ))}
        </Row>
      )}
      {!hasIdentification && isStaff && (
        <Notice
          tone="primary"
          icon="card-account-details-outline"
          message="Add a microchip or passport number"
          onPress={() => navigation.navigate('HorseEdit', { horseId })}
        />
      )}
      {hasIdentification && (
        <Section title="Identification">
          <CardList>
            {microchip && (
              <ValueRow label="Microchip" value={formatMicrochip(microchip)} copyValue={microchip} />
            )}
            {registrationNumbers.map(({ body, number }, index) => (
              <ValueRow
                key={index}
                label={body}
                value={formatRegistrationNumber(number)}
                copyValue={number}
              />
            ))}
          </CardList>
        </Section>
      )}
      <Details horse={horse} />
      <HorseCareCard horseId={horseId} />
      <HorseContactsCard horseId={horseId} />
    </>
  );
}
