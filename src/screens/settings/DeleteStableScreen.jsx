import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { OnlineFormScreen } from '../../components/sync/OnlineFormScreen';
import { EmptyState, FormCard, Notice, TextField } from '../../components/ui';
import { createDeletionFormSchema } from '../../domain/stables/formSchema';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { selectStable } from '../../store/session/selectors';
import { deleteStable } from '../../store/stables/thunks';

/** Losing the stable replaces every screen, so this one does not navigate. */
export function DeleteStableScreen({ navigation }) {
  const dispatch = useDispatch();
  const { name } = useSelector(selectStable);
  const schema = useMemo(() => createDeletionFormSchema(name), [name]);
  const form = useSchemaForm(schema, { name: '' });

  return (
    <OnlineFormScreen
      title="Delete stable"
      submitTitle="Delete stable for good"
      submitVariant="danger"
      form={form}
      onSubmit={() => dispatch(deleteStable())}
    >
      <EmptyState
        isInline
        icon="trash-can-outline"
        tone="danger"
        title={`Delete ${name}?`}
        message="Every horse, task, feed plan, note, message, photo and sales page is deleted, for the whole team. This can’t be undone."
      />
      <Notice
        tone="info"
        icon="tray-arrow-up"
        message="Export your records first"
        onPress={() => navigation.navigate('Export')}
      />
      <FormCard>
        <TextField name="name" label="Stable name" hint={`Type ${name} to confirm.`} autoCorrect={false} />
      </FormCard>
    </OnlineFormScreen>
  );
}
