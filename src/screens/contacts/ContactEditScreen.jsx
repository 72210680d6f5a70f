import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { HorsesField } from '../../components/horses/HorsesField';
import { ChipField, EmailField, FormCard, FormScreen, TextField } from '../../components/ui';
import { contactFormSchema, toContactFormValues } from '../../domain/contacts/formSchema';
import { CONTACT_TYPE_LABELS, describeContactReaders } from '../../domain/contacts/schema';
import { toOptions } from '../../domain/forms/inputSchemas';
import { useRecordForm } from '../../hooks/useRecordForm';
import { selectContact } from '../../store/contacts/selectors';
import { saveContact } from '../../store/contacts/thunks';
import { selectHorses } from '../../store/horses/selectors';

export function ContactEditScreen({ navigation, route }) {
  const { contactId, initialFields } = route.params ?? {};
  const dispatch = useDispatch();
  const record = useSelector((state) => selectContact(state, contactId));
  const horses = useSelector(selectHorses);
  const { form, baseRecord } = useRecordForm({
    record,
    schema: contactFormSchema,
    toFormValues: toContactFormValues,
    initialFields,
  });
  const type = useWatch({ control: form.control, name: 'type' });

  function handleSubmit(fields) {
    const savedId = dispatch(saveContact({ baseRecord, fields }));
    if (baseRecord) {
      navigation.goBack();
    } else {
      navigation.replace('ContactDetail', { contactId: savedId });
    }
  }

  return (
    <FormScreen title={baseRecord ? 'Edit contact' : 'New contact'} form={form} onSubmit={handleSubmit}>
      <FormCard>
        <TextField name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
        <TextField name="company" label="Company" autoCapitalize="words" />
        <ChipField
          name="type"
          label="Type"
          options={toOptions(CONTACT_TYPE_LABELS)}
          hint={describeContactReaders(type)}
        />
      </FormCard>
      <FormCard title="How to reach them">
        <TextField name="phone" label="Phone" keyboardType="phone-pad" autoComplete="off" />
        <EmailField autoComplete="off" />
      </FormCard>
      <FormCard title="More">
        <HorsesField label="Linked horses" placeholder="None" horses={horses} />
        <TextField name="notes" label="Notes" multiline />
      </FormCard>
    </FormScreen>
  );
}
