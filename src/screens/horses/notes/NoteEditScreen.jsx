import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { MediaField } from '../../../components/media/MediaField';
import { FormCard, FormScreen, SwitchField, TextField } from '../../../components/ui';
import { noteFormSchema, toNoteFormValues } from '../../../domain/notes/formSchema';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectHorseName } from '../../../store/horses/selectors';
import { saveNote } from '../../../store/notes/thunks';
import { selectRecord } from '../../../store/records/selectors';

/** Route parameters: `{ horseId, noteId? }`. */
export function NoteEditScreen({ navigation, route }) {
  const { horseId, noteId } = route.params;
  const dispatch = useDispatch();
  const horseName = useSelector((state) => selectHorseName(state, horseId));
  const record = useSelector((state) => selectRecord(state, 'notes', noteId, horseId));
  const { form, baseRecord } = useRecordForm({
    record,
    schema: noteFormSchema,
    toFormValues: toNoteFormValues,
  });
  const isPinned = useWatch({ control: form.control, name: 'pinned' });
  const [isPreparingMedia, setIsPreparingMedia] = useState(false);

  function handleSubmit(fields) {
    dispatch(saveNote({ horseId, baseRecord, fields }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={baseRecord ? 'Edit note' : 'New note'}
      form={form}
      isSubmitDisabled={isPreparingMedia}
      onSubmit={handleSubmit}
    >
      <FormCard>
        <TextField
          name="text"
          label="Note"
          placeholder={`What should the team know about ${horseName ?? 'this horse'}?`}
          multiline
          autoFocus={!baseRecord}
        />
        <MediaField name="mediaIds" label="Photo" maxCount={1} onPreparingChange={setIsPreparingMedia} />
      </FormCard>
      <FormCard>
        <SwitchField name="pinned" label="Pin to profile" description="Shows at the top of Overview" />
        {isPinned && (
          <SwitchField
            name="isAlert"
            label="Alert"
            description="Marks the horse in lists, tasks and feeds, as for “box rest, do not ride”"
          />
        )}
      </FormCard>
    </FormScreen>
  );
}
