import { useDispatch, useSelector } from 'react-redux';
import { OnlineFormScreen } from '../../components/sync/OnlineFormScreen';
import { accessFormSchema } from '../../domain/team/formSchema';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { selectMember } from '../../store/team/selectors';
import { updateMember } from '../../store/team/thunks';
import { AccessFields } from './AccessFields';

export function MemberEditScreen({ navigation, route }) {
  const { userId } = route.params;
  const dispatch = useDispatch();
  const { displayName, role, sharedHorseIds } = useSelector((state) => selectMember(state, userId));
  const form = useSchemaForm(accessFormSchema, { role, sharedHorseIds });

  async function handleSubmit(fields) {
    await dispatch(updateMember({ ...fields, userId }));
    navigation.goBack();
  }

  return (
    <OnlineFormScreen title={displayName} form={form} onSubmit={handleSubmit}>
      <AccessFields />
    </OnlineFormScreen>
  );
}
