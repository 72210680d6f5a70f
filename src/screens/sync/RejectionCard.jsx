import { useDispatch } from 'react-redux';
import { useDisplayContext } from '../../components/sync/useDisplayContext';
import { Button, Card, Column, IconTile, Row, Text } from '../../components/ui';
import { describeFields } from '../../domain/mutations/describeFields';
import { getIntendedRecord } from '../../domain/records/changes';
import { dismissRejection } from '../../store/slices/mutationQueue';
import { useMutationCaption } from './useMutationCaption';

/** What the user entered, selectable so that it can be copied into a new edit. */
function EnteredValues({ change }) {
  const values = describeFields({
    collection: change.collection,
    record: getIntendedRecord(change),
    fields: Object.keys(change.changedFields),
    context: useDisplayContext(),
  });
  return values
    .filter(({ isEmpty }) => !isEmpty)
    .map(({ field, label, text }) => (
      <Column key={field}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
    ));
}

export function RejectionCard({ rejection }) {
  const dispatch = useDispatch();
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon="cloud-cancel-outline" tone="danger" />
          <Column isFlexible>
            <Text variant="bodyStrong">{rejection.label}</Text>
            <Text variant="caption" color="textMuted">
              {useMutationCaption(rejection)}
            </Text>
          </Column>
        </Row>
        <Text color="danger">{rejection.reason}</Text>
        {rejection.changes.map((change) => (
          <EnteredValues key={change.id} change={change} />
        ))}
        <Button
          title="Dismiss"
          variant="secondary"
          isCompact
          onPress={() => dispatch(dismissRejection(rejection.id))}
        />
      </Column>
    </Card>
  );
}
