import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { HorsesField } from '../../../components/horses/HorsesField';
import {
  CardList,
  DateField,
  FormCard,
  FormScreen,
  Notice,
  Section,
  SwitchField,
} from '../../../components/ui';
import { planCopyFormSchema } from '../../../domain/nutrition/formSchema';
import { sortRations } from '../../../domain/nutrition/plan';
import { listCopyableItems } from '../../../domain/nutrition/planChanges';
import { formatCount } from '../../../domain/text/format';
import { useToday } from '../../../hooks/useClock';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToast } from '../../../hooks/useToast';
import { selectHorseName, selectHorses } from '../../../store/horses/selectors';
import { selectFeedItems, selectFeedLogs } from '../../../store/nutrition/selectors';
import { copyFeedPlan } from '../../../store/nutrition/thunks';
import { PlanItemRow } from '../PlanItemRow';

function selectHasLogsFrom(state, horseIds, startDate) {
  return horseIds.some((horseId) => selectFeedLogs(state, horseId).some(({ date }) => date >= startDate));
}

export function FeedPlanCopyScreen({ navigation, route }) {
  const { horseId: sourceHorseId } = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const today = useToday();
  const form = useSchemaForm(planCopyFormSchema, { horseIds: [], startDate: today, isReplacing: false });
  const [horseIds, startDate] = useWatch({ control: form.control, name: ['horseIds', 'startDate'] });
  const horseName = useSelector((state) => selectHorseName(state, sourceHorseId));
  const sourceItems = useSelector((state) => selectFeedItems(state, sourceHorseId));
  const isAlreadyFed = useSelector((state) => selectHasLogsFrom(state, horseIds, startDate));
  const allHorses = useSelector(selectHorses);
  const horses = useMemo(
    () => allHorses.filter(({ id, status }) => status !== 'sold' && id !== sourceHorseId),
    [allHorses, sourceHorseId],
  );
  const items = sortRations(listCopyableItems(sourceItems, startDate));

  function handleSubmit(fields) {
    dispatch(copyFeedPlan({ ...fields, sourceHorseId }));
    showToast({ message: `Plan copied to ${formatCount(fields.horseIds.length, 'horse')}` });
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Copy plan"
      submitTitle="Copy plan"
      form={form}
      isSubmitDisabled={items.length === 0}
      onSubmit={handleSubmit}
    >
      <FormCard>
        <HorsesField label="Copy to" horses={horses} emptyMessage="There are no other horses yet." />
        <DateField name="startDate" label="First day" initialValue={today} />
        {isAlreadyFed && (
          <Notice
            tone="accent"
            icon="alert"
            message="A horse you chose has already been fed that day, and the copied items will show as not given. Start a day later to avoid feeding twice."
          />
        )}
        <SwitchField
          name="isReplacing"
          label="Replace their feed and supplements"
          description="Otherwise this is added to what they already get"
        />
      </FormCard>
      <Notice icon="medical-bag" message="Medication is never copied or replaced." />
      {items.length > 0 && (
        <Section title={`From ${horseName}’s plan`}>
          <CardList>
            {items.map((item) => (
              <PlanItemRow key={item.id} item={item} />
            ))}
          </CardList>
        </Section>
      )}
    </FormScreen>
  );
}
