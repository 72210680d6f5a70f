import { useNavigation } from '@react-navigation/native';
import { useDiscardForm } from '../../../hooks/useDiscardForm';
import { ConfirmButton } from '../ConfirmButton';

/** The last control of a `FormScreen`. It confirms, calls `onDelete` and closes the form without asking again. */
export function DeleteButton({ title, question, message, confirmTitle = 'Delete', onDelete }) {
  const navigation = useNavigation();
  const discardForm = useDiscardForm();

  function handleConfirm() {
    onDelete();
    discardForm(() => navigation.goBack());
  }

  return (
    <ConfirmButton
      title={title}
      icon="trash-can-outline"
      variant="danger"
      dialog={{ title: question, message, confirmTitle, isDestructive: true }}
      onConfirm={handleConfirm}
    />
  );
}
