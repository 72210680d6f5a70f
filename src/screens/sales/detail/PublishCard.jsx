import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Badge, Button, CheckCircle, ConfirmDialog, FormCard, ListRow, Text } from '../../../components/ui';
import { listMissingRequirements, REQUIREMENT_LABELS } from '../../../domain/sales/listings';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import { selectIsQueued } from '../../../store/mutations/selectors';
import { publishListing } from '../../../store/sales/thunks';
import { selectIsOnline } from '../../../store/session/selectors';
import { shareListing } from '../shareListing';

function RequirementRow({ label, missingText, onPress }) {
  return (
    <ListRow
      title={label}
      titleVariant="body"
      label={`${label}: ${missingText ?? 'Done'}`}
      leading={<CheckCircle isChecked={!missingText} />}
      trailing={missingText && <Badge label={missingText} tone="accent" />}
      onPress={onPress}
      style={styles.requirement}
    />
  );
}

/** The server publishes its own copy, which must first have every edit that the owner sees. */
function getBlockingReason({ isComplete, isOnline, hasUnsentChanges }) {
  if (!isComplete) {
    return 'Add what’s missing, and then you can publish.';
  }
  if (!isOnline) {
    return 'Publishing needs a connection.';
  }
  return hasUnsentChanges ? 'Sending your latest changes first…' : null;
}

export function PublishCard({ listing, horse, mediaList, onEdit }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOnline = useSelector(selectIsOnline);
  const hasUnsentChanges = useSelector((state) =>
    [listing, horse, ...mediaList].some(({ id }) => selectIsQueued(state, id)),
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [runPublish, isPublishing] = useAsyncAction(async () => {
    const { url } = await dispatch(publishListing(listing.id, horse.breedingOnly));
    showToast({
      message: 'The sales page is live',
      actionLabel: 'Share',
      onAction: () => shareListing({ horseName: horse.name, url }),
    });
  });

  const missingRequirements = listMissingRequirements(listing, mediaList);
  const blockingReason = getBlockingReason({
    isComplete: missingRequirements.length === 0,
    isOnline,
    hasUnsentChanges,
  });
  const missingTexts = {
    photo: mediaList.some(({ kind }) => kind === 'photo') ? 'Not uploaded yet' : 'Missing',
    price: 'Missing',
  };

  return (
    <FormCard title="To publish">
      {Object.entries(REQUIREMENT_LABELS).map(([requirement, label]) => (
        <RequirementRow
          key={requirement}
          label={label}
          onPress={onEdit}
          missingText={missingRequirements.includes(requirement) ? missingTexts[requirement] : null}
        />
      ))}
      <Button
        title="Publish"
        icon="earth"
        isDisabled={blockingReason !== null}
        isLoading={isPublishing}
        onPress={horse.breedingOnly ? () => setIsDialogOpen(true) : runPublish}
      />
      <Text variant="caption" color="textMuted" align="center">
        {blockingReason ?? 'Anyone with the link will be able to see the page.'}
      </Text>
      <ConfirmDialog
        isVisible={isDialogOpen}
        title={`${horse.name} is breeding only`}
        message="She’s marked as available for breeding only. Publish her sales page anyway?"
        confirmTitle="Publish anyway"
        onConfirm={runPublish}
        onClose={() => setIsDialogOpen(false)}
      />
    </FormCard>
  );
}

const styles = StyleSheet.create({
  requirement: { minHeight: 44, marginVertical: -6, paddingHorizontal: 0, paddingVertical: 0 },
});
