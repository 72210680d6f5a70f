import { useDispatch, useSelector } from 'react-redux';
import { OnlineFormScreen } from '../../components/sync/OnlineFormScreen';
import { CardList, FormCard, PersonHeader, TextField, ValueRow } from '../../components/ui';
import { profileFormSchema } from '../../domain/accounts/formSchema';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateProfile } from '../../store/accounts/thunks';
import { selectUser } from '../../store/session/selectors';

export function ProfileEditScreen({ navigation }) {
  const dispatch = useDispatch();
  const { displayName, email } = useSelector(selectUser);
  const form = useSchemaForm(profileFormSchema, { displayName });

  async function handleSubmit(fields) {
    await dispatch(updateProfile(fields));
    navigation.goBack();
  }

  return (
    <OnlineFormScreen title="Your profile" form={form} onSubmit={handleSubmit}>
      <PersonHeader name={displayName} />
      <FormCard>
        <TextField
          name="displayName"
          label="Your name"
          hint="Your team sees this on your tasks, notes and messages."
          autoComplete="name"
          autoCapitalize="words"
        />
      </FormCard>
      <CardList>
        <ValueRow label="Email" value={email} copyValue={email} />
      </CardList>
    </OnlineFormScreen>
  );
}
