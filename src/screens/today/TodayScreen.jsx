import { useSelector } from 'react-redux';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Screen, ScreenScrollView, SkeletonList, WaveBackground } from '../../components/ui';
import { useToday } from '../../hooks/useClock';
import { selectIsLoaded } from '../../store/records/selectors';
import { selectIsManager, selectIsStaff } from '../../store/session/selectors';
import { FeedProgressCard } from '../nutrition/FeedProgressCard';
import { EnquiriesCard } from '../sales/EnquiriesCard';
import { ComingUpCard } from './ComingUpCard';
import { MyTasksCard } from './MyTasksCard';
import { SetupCard } from './SetupCard';
import { Shortcuts } from './Shortcuts';
import { TeamCard } from './TeamCard';
import { TodayHeader } from './TodayHeader';

function TodayCards() {
  const today = useToday();
  const isManager = useSelector(selectIsManager);
  const isStaff = useSelector(selectIsStaff);
  return (
    <>
      {isManager && <SetupCard />}
      {isStaff && <FeedProgressCard />}
      <MyTasksCard today={today} />
      {isManager && <EnquiriesCard />}
      <ComingUpCard today={today} />
      {isManager && <TeamCard today={today} />}
    </>
  );
}

export function TodayScreen() {
  const isLoaded = useSelector((state) => selectIsLoaded(state, 'tasks'));
  return (
    <Screen background={<WaveBackground />}>
      <ScreenScrollView>
        <TodayHeader />
        <Shortcuts />
        <SyncBanner isInline />
        {isLoaded ? <TodayCards /> : <SkeletonList rowCount={4} imageSize={38} />}
      </ScreenScrollView>
    </Screen>
  );
}
