import { useSelector } from 'react-redux';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Screen, ScreenScrollView, SkeletonList, WaveBackground } from '../../components/ui';
import { useToday } from '../../hooks/useClock';
import { selectIsLoaded } from '../../store/records/selectors';
import { selectIsOwner, selectIsStaff } from '../../store/session/selectors';
import { FeedProgressCard } from '../nutrition/FeedProgressCard';
import { EnquiriesCard } from '../sales/enquiries/EnquiriesCard';
import { MyTasksCard } from './MyTasksCard';
import { SetupCard } from './SetupCard';
import { Shortcuts } from './Shortcuts';
import { TeamCard } from './TeamCard';
import { TodayHeader } from './TodayHeader';
import { UpcomingCard } from './UpcomingCard';

function TodayCards() {
  const today = useToday();
  const isOwner = useSelector(selectIsOwner);
  const isStaff = useSelector(selectIsStaff);
  return (
    <>
      {isOwner && <SetupCard />}
      {isStaff && <FeedProgressCard />}
      <MyTasksCard today={today} />
      {isOwner && <EnquiriesCard />}
      <UpcomingCard today={today} />
      {isOwner && <TeamCard today={today} />}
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
