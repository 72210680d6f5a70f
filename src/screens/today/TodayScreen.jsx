import { SyncBanner } from '../../components/sync/SyncBanner';
import { Screen, ScreenScrollView, WaveBackground } from '../../components/ui';
import { TodayHeader } from './TodayHeader';

export function TodayScreen() {
  return (
    <Screen background={<WaveBackground />}>
      <ScreenScrollView>
        <TodayHeader />
        <SyncBanner isInline />
      </ScreenScrollView>
    </Screen>
  );
}
