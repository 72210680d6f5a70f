import { Notice } from '../ui';

/** Says why the records of a `request` from `useFetchedRecords` are missing. `subject` names them. */
export function FetchNotice({ request, subject }) {
  if (request.status === 'offline') {
    return <Notice icon="cloud-off-outline" message={`${subject} need a connection.`} />;
  }
  if (request.status === 'failed') {
    const message = `${subject} didn’t load. Tap to retry.`;
    return <Notice tone="danger" icon="refresh" message={message} onPress={request.retryFetch} />;
  }
  return null;
}
