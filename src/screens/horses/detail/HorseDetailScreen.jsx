import { useState } from 'react';
import { useSelector } from 'react-redux';
import { HorseBadges } from '../../../components/horses/HorseBadges';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import {
  Column,
  IconButton,
  NavigationBar,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  TabStrip,
} from '../../../components/ui';
import { UnavailableScreen } from '../../../components/UnavailableScreen';
import { formatShortPedigree } from '../../../domain/horses/summary';
import { joinDetails } from '../../../domain/text/format';
import { selectHorse } from '../../../store/horses/selectors';
import { selectIsStaff, selectMembership } from '../../../store/session/selectors';
import { HORSE_TABS } from './horseTabs';

export function HorseDetailScreen({ navigation, route }) {
  const { horseId, initialTab = 'overview' } = route.params;
  const horse = useSelector((state) => selectHorse(state, horseId));
  const membership = useSelector(selectMembership);
  const isStaff = useSelector(selectIsStaff);
  const [tabValue, setTabValue] = useState(initialTab);

  if (!horse) {
    return <UnavailableScreen recordName="horse" />;
  }

  const tabs = HORSE_TABS.filter(({ isAllowed }) => !isAllowed || isAllowed(membership));
  const tab = tabs.find(({ value }) => value === tabValue) ?? tabs[0];
  return (
    <Screen>
      <NavigationBar>
        {isStaff && (
          <IconButton
            icon="pencil-outline"
            label="Edit horse"
            onPress={() => navigation.navigate('HorseEdit', { horseId })}
          />
        )}
      </NavigationBar>
      <ScreenHeader title={horse.name} subtitle={joinDetails([formatShortPedigree(horse), horse.breed])}>
        <HorseBadges horse={horse} />
      </ScreenHeader>
      <Column gap="md" isFlexible>
        <TabStrip options={tabs} value={tab.value} onChange={setTabValue} />
        <ScreenScrollView>
          <SyncBanner isInline />
          <tab.component horseId={horseId} />
        </ScreenScrollView>
      </Column>
    </Screen>
  );
}
