import { useDispatch, useSelector } from 'react-redux';
import { StableFields } from '../../components/stables/StableFields';
import { useStableForm } from '../../components/stables/useStableForm';
import { OnlineFormScreen } from '../../components/sync/OnlineFormScreen';
import { FormCard } from '../../components/ui';
import { selectStable } from '../../store/session/selectors';
import { createStable, updateStable } from '../../store/stables/thunks';

function StableFormScreen({ stable, ...formScreenProps }) {
  return (
    <OnlineFormScreen form={useStableForm(stable)} {...formScreenProps}>
      <FormCard>
        <StableFields />
      </FormCard>
    </OnlineFormScreen>
  );
}

/** Opening the new stable replaces every screen, so this one does not navigate. */
export function AddStableScreen() {
  const dispatch = useDispatch();
  return (
    <StableFormScreen
      title="New stable"
      submitTitle="Create stable"
      onSubmit={(fields) => dispatch(createStable(fields))}
    />
  );
}

export function StableEditScreen({ navigation }) {
  const dispatch = useDispatch();
  const stable = useSelector(selectStable);

  async function handleSubmit(fields) {
    await dispatch(updateStable(fields));
    navigation.goBack();
  }

  return <StableFormScreen title="Edit stable" stable={stable} onSubmit={handleSubmit} />;
}
