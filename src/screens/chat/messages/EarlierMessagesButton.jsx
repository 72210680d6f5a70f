import { Button } from '../../../components/ui';

const TITLE_BY_STATUS = {
  idle: 'Show earlier messages',
  loading: 'Loading earlier messages',
  failed: 'That didn’t load. Retry',
  offline: 'Earlier messages need a connection',
};

export function EarlierMessagesButton({ status, loadEarlierPage }) {
  return (
    status !== 'complete' && (
      <Button
        title={TITLE_BY_STATUS[status]}
        variant="plain"
        isCompact
        isLoading={status === 'loading'}
        isDisabled={status === 'offline'}
        onPress={loadEarlierPage}
      />
    )
  );
}
