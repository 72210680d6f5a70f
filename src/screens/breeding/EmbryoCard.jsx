import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { QueuedBadge } from '../../components/sync/QueuedBadge';
import { Badge, Card, Column, IconTile, Row, Text } from '../../components/ui';
import { formatParentage } from '../../domain/breeding/parentage';
import { EMBRYO_STATUS_LABELS } from '../../domain/breeding/schema';
import { joinDetails } from '../../domain/text/format';
import { selectHorseName } from '../../store/horses/selectors';
import { useEmbryoParentage } from './useParentage';

const TONE_BY_STATUS = { stored: 'info', transferred: 'breeding', lost: 'neutral' };

export function EmbryoSummary({ embryo, onPress }) {
  const parentage = useEmbryoParentage(embryo);
  const recipientName = useSelector((state) => selectHorseName(state, embryo.recipientMareId));
  const tone = TONE_BY_STATUS[embryo.status];
  const details = [
    `Day ${embryo.ageDays}`,
    !embryo.donorMareId && 'Bought',
    recipientName && `Recipient ${recipientName}`,
  ];
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon="dna" tone={tone} size={52} />
        <Column isFlexible>
          <Text variant="heading">{embryo.label}</Text>
          <Text variant="caption">{formatParentage(parentage)}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(details)}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Badge label={EMBRYO_STATUS_LABELS[embryo.status]} tone={tone} />
          <QueuedBadge recordId={embryo.id} />
        </Column>
      </Row>
    </Card>
  );
}

/** A row of a list of embryos, which opens the embryo's record. */
export const EmbryoCard = memo(function EmbryoCard({ embryo }) {
  const navigation = useNavigation();
  return (
    <EmbryoSummary embryo={embryo} onPress={() => navigation.push('EmbryoDetail', { embryoId: embryo.id })} />
  );
});
