import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import {
  Button,
  ConfirmButton,
  IconButton,
  NavigationBar,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
} from '../../../components/ui';
import { selectCycles, selectEmbryo } from '../../../store/breeding/selectors';
import { deleteEmbryo, setEmbryoStatus } from '../../../store/breeding/thunks';
import { selectIsStaff } from '../../../store/session/selectors';
import { CycleCard } from '../CycleCard';
import { EmbryoSummary } from '../EmbryoCard';
import { ParentageTiles } from '../ParentageTiles';
import { useEmbryoParentage } from '../useParentage';
import { StartCycleButton } from './StartCycleButton';

function CycleSection({ title, cycleId }) {
  const cycle = useSelector(selectCycles).find(({ id }) => id === cycleId);
  return (
    cycle && (
      <Section title={title}>
        <CycleCard cycle={cycle} />
      </Section>
    )
  );
}

function EmbryoFooter({ embryo }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function handleDelete() {
    navigation.goBack();
    dispatch(deleteEmbryo(embryo));
  }

  if (embryo.status === 'stored') {
    return (
      <ScreenFooter>
        <StartCycleButton embryo={embryo} />
        <Button
          title="Mark as lost"
          variant="secondary"
          onPress={() => dispatch(setEmbryoStatus(embryo, 'lost'))}
        />
      </ScreenFooter>
    );
  }
  const dialog = {
    title: `Delete ${embryo.label}?`,
    message: 'Its record will be removed for everyone.',
    confirmTitle: 'Delete',
    isDestructive: true,
  };
  return (
    <ScreenFooter>
      <Button
        title="Return to storage"
        icon="undo"
        variant="secondary"
        onPress={() => dispatch(setEmbryoStatus(embryo, 'stored'))}
      />
      <ConfirmButton title="Delete embryo" variant="danger" dialog={dialog} onConfirm={handleDelete} />
    </ScreenFooter>
  );
}

function EmbryoDetail({ embryo }) {
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  const parentage = useEmbryoParentage(embryo);
  return (
    <Screen footer={isStaff && embryo.status !== 'transferred' && <EmbryoFooter embryo={embryo} />}>
      <NavigationBar title="Embryo">
        {isStaff && (
          <IconButton
            icon="pencil-outline"
            label="Edit embryo"
            onPress={() => navigation.navigate('EmbryoEdit', { embryoId: embryo.id })}
          />
        )}
      </NavigationBar>
      <SyncBanner />
      <ScreenScrollView>
        <EmbryoSummary embryo={embryo} />
        <Section title="Parentage">
          <ParentageTiles {...parentage} isDonor />
        </Section>
        <CycleSection title="Transferred to" cycleId={embryo.transferCycleId} />
        <CycleSection title="Flushed from" cycleId={embryo.cycleId} />
      </ScreenScrollView>
    </Screen>
  );
}

export function EmbryoDetailScreen({ route }) {
  const embryo = useSelector((state) => selectEmbryo(state, route.params.embryoId));
  return embryo ? <EmbryoDetail embryo={embryo} /> : <MissingRecordScreen recordName="embryo" />;
}
