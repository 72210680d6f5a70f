import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import {
  Button,
  NavigationBar,
  Row,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
} from '../../../components/ui';
import { isActiveCycle, listValidEventTypes } from '../../../domain/breeding/cycles';
import { joinDetails } from '../../../domain/text/format';
import { selectCycleDetails, selectFlushedEmbryos } from '../../../store/breeding/selectors';
import { selectIsStaff } from '../../../store/session/selectors';
import { CycleSummary } from '../CycleCard';
import { EmbryoCard } from '../EmbryoCard';
import { ParentageTiles } from '../ParentageTiles';
import { useCycleParentage } from '../useParentage';
import { CycleMenu } from './CycleMenu';
import { CycleTimeline } from './CycleTimeline';
import { EVENT_STYLES } from './eventStyles';
import { FoalSection } from './FoalSection';
import { FollowUpSection } from './FollowUpSection';

function EventFooter({ details, onAddEvent }) {
  const [firstType, secondType] = listValidEventTypes(details);
  const renderButton = (type, variant) => (
    <Button
      title={EVENT_STYLES[type].actionTitle}
      variant={variant}
      isFlexible
      onPress={() => onAddEvent(type)}
    />
  );
  return (
    <ScreenFooter>
      <Row gap="md" isWrapping>
        {renderButton(secondType, 'secondary')}
        {renderButton(firstType, 'primary')}
      </Row>
    </ScreenFooter>
  );
}

function CycleDetail({ details }) {
  const { cycle, events, embryo } = details;
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  const flushedEmbryos = useSelector((state) => selectFlushedEmbryos(state, cycle.id));
  const parentage = useCycleParentage(details);
  const foaling = events.find(({ type }) => type === 'foaled');
  const addEvent = isStaff
    ? (type) => navigation.navigate('BreedingEventEdit', { cycleId: cycle.id, type })
    : undefined;

  return (
    <Screen
      footer={isStaff && isActiveCycle(cycle) && <EventFooter details={details} onAddEvent={addEvent} />}
    >
      <NavigationBar title="Breeding cycle">{isStaff && <CycleMenu details={details} />}</NavigationBar>
      <SyncBanner />
      <ScreenScrollView>
        <CycleSummary
          details={details}
          onPress={() => navigation.push('HorseDetail', { horseId: cycle.mareId })}
        />
        {foaling && <FoalSection parentage={parentage} dateOfBirth={foaling.date} />}
        <Section title={joinDetails(['Parentage', embryo && `Embryo ${embryo.label}`])}>
          <ParentageTiles {...parentage} isDonor={cycle.method === 'embryoTransfer'} />
        </Section>
        {isStaff && <FollowUpSection details={details} />}
        {flushedEmbryos.length > 0 && (
          <Section title="Embryos">
            {flushedEmbryos.map((flushedEmbryo) => (
              <EmbryoCard key={flushedEmbryo.id} embryo={flushedEmbryo} />
            ))}
          </Section>
        )}
        <CycleTimeline details={details} flushedEmbryos={flushedEmbryos} onAddEvent={addEvent} />
      </ScreenScrollView>
    </Screen>
  );
}

export function CycleDetailScreen({ route }) {
  const details = useSelector((state) => selectCycleDetails(state, route.params.cycleId));
  return details ? <CycleDetail details={details} /> : <MissingRecordScreen recordName="cycle" />;
}
