import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatHorseSummary, formatShortPedigree } from '../../domain/horses/summary';
import { useToday } from '../../hooks/useClock';
import { Badge, Card, Column, Row, Text } from '../ui';
import { HorseAlertLine } from './HorseAlertLine';
import { HorseBadges } from './HorseBadges';
import { HorseThumbnail } from './HorseThumbnail';

const MAX_VISIBLE_TAGS = 3;

export const HorseCard = memo(function HorseCard({ horse }) {
  const navigation = useNavigation();
  const today = useToday();
  const breeding = formatShortPedigree(horse) ?? horse.breed;
  const hiddenTagCount = horse.tags.length - MAX_VISIBLE_TAGS;

  return (
    <Card onPress={() => navigation.push('HorseDetail', { horseId: horse.id })} style={styles.card}>
      <Row gap="md">
        <HorseThumbnail horseId={horse.id} />
        <Column isFlexible>
          <Row gap="xs" isWrapping>
            <Text variant="horseName" numberOfLines={2} style={styles.name}>
              {horse.name}
            </Text>
            <HorseBadges horse={horse} />
          </Row>
          <Text variant="caption">{formatHorseSummary(horse, today)}</Text>
          {Boolean(breeding) && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {breeding}
            </Text>
          )}
          <HorseAlertLine horseIds={[horse.id]} lineCount={1} />
          {horse.tags.length > 0 && (
            <Row gap="xs" isWrapping style={styles.tags}>
              {horse.tags.slice(0, MAX_VISIBLE_TAGS).map((tag) => (
                <Badge key={tag} label={tag} />
              ))}
              {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 10 },
  name: { flexGrow: 1, flexShrink: 1 },
  tags: { marginTop: 6 },
});
