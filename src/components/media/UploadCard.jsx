import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MEDIA_KIND_LABELS } from '../../domain/media/schema';
import { parseScope } from '../../domain/media/scopes';
import { selectHorseName } from '../../store/horses/selectors';
import { retryUpload } from '../../store/media/thunks';
import { selectIsOnline } from '../../store/session/selectors';
import { RADII } from '../../theme/tokens';
import { Button, Card, Column, ProgressBar, Row, Text } from '../ui';
import { MediaImage } from './MediaImage';

function selectScopeName(state, scope) {
  const { horseId, listingId } = parseScope(scope);
  if (horseId) {
    return selectHorseName(state, horseId) ?? 'a horse';
  }
  return listingId ? 'a sale listing' : 'the stable chat';
}

function UploadStatus({ upload }) {
  const isOnline = useSelector(selectIsOnline);
  if (upload.status === 'failed') {
    return (
      <Text variant="caption" color="danger">
        The upload failed. It’s still on this phone.
      </Text>
    );
  }
  return isOnline ? (
    <ProgressBar label={`Uploading ${upload.kind}`} value={upload.percent} total={100} />
  ) : (
    <Text variant="caption" color="textMuted">
      Uploads when you have a signal
    </Text>
  );
}

/** An entry of the upload queue, on the Sync screen. */
export function UploadCard({ upload }) {
  const dispatch = useDispatch();
  const scopeName = useSelector((state) => selectScopeName(state, upload.scope));
  return (
    <Card>
      <Row gap="md">
        <MediaImage media={{ id: upload.id, kind: upload.kind }} style={styles.thumbnail} />
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {MEDIA_KIND_LABELS[upload.kind]} for {scopeName}
          </Text>
          <UploadStatus upload={upload} />
        </Column>
        {upload.status === 'failed' && (
          <Button
            title="Retry"
            label="Retry upload"
            variant="tonal"
            isCompact
            onPress={() => dispatch(retryUpload(upload.id))}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 52, height: 52, borderRadius: RADII.control } });
