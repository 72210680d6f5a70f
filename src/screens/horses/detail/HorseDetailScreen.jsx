import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { HorseBadges } from '../../../components/horses/HorseBadges';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { Column, NavigationBar, Row, Screen, TabStrip, Text } from '../../../components/ui';
import { formatShortPedigree } from '../../../domain/horses/summary';
import { filterAllowed } from '../../../domain/team/roles';
import { joinDetails } from '../../../domain/text/format';
import { selectHorse } from '../../../store/horses/selectors';
import { selectIsLoaded } from '../../../store/records/selectors';
import { selectMembership } from '../../../store/session/selectors';
import { createStyles } from '../../../theme/theme';
import { HorseActions } from './HorseActions';
import { HORSE_TABS } from './horseTabs';
import { PhotoHeader } from './PhotoHeader';
import { useCollapsingHeader } from './useCollapsingHeader';

function HorseTitle({ horse, onLayout }) {
  const styles = useStyles();
  const subtitle = joinDetails([formatShortPedigree(horse), horse.breed]);
  return (
    <View onLayout={onLayout} style={styles.titleBlock}>
      <Row gap="xs" isWrapping>
        <Text variant="largeTitle" role="heading" maxFontSizeMultiplier={1.4} style={styles.name}>
          {horse.name}
        </Text>
        <HorseBadges horse={horse} />
      </Row>
      {subtitle !== '' && <Text color="textMuted">{subtitle}</Text>}
    </View>
  );
}

function HorseProfile({ horse, initialTab }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const membership = useSelector(selectMembership);
  const [tabValue, setTabValue] = useState(initialTab);
  const tabs = filterAllowed(HORSE_TABS, membership);
  const tab = tabs.find(({ value }) => value === tabValue) ?? tabs[0];
  const { scrollRef, isCollapsed, isPhotoHidden, ...header } = useCollapsingHeader({
    tabValue,
    shouldExpand: tab === tabs[0],
  });

  return (
    <Screen hasTopInset={false}>
      <Column isFlexible>
        <View style={[styles.bar, { paddingTop: insets.top }, isPhotoHidden && styles.solidBar]}>
          <NavigationBar title={isCollapsed && horse.name} titleVariant="horseName">
            <HorseActions horse={horse} isCompact={isCollapsed} />
          </NavigationBar>
        </View>
        <ScrollView
          ref={scrollRef}
          stickyHeaderIndices={[1]}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={header.handleScroll}
        >
          {/* The margin and the padding cancel out, so that the tabs stick below the bar. */}
          <View style={{ marginBottom: -header.barHeight }}>
            <PhotoHeader
              horseId={horse.id}
              width={header.photoWidth}
              height={header.photoHeight}
              barHeight={header.barHeight}
            />
            <HorseTitle horse={horse} onLayout={header.handleTitleLayout} />
          </View>
          <View style={[styles.tabs, { paddingTop: header.barHeight }]}>
            <TabStrip options={tabs} value={tab.value} onChange={setTabValue} />
          </View>
          <View style={[styles.content, { minHeight: header.contentMinHeight, marginBottom: insets.bottom }]}>
            <SyncBanner isInline />
            <tab.component horseId={horse.id} onSelectTab={setTabValue} />
          </View>
        </ScrollView>
      </Column>
    </Screen>
  );
}

/** Route parameters: `{ horseId, initialTab? }`. */
export function HorseDetailScreen({ route }) {
  const { horseId, initialTab } = route.params;
  const horse = useSelector((state) => selectHorse(state, horseId));
  const isLoaded = useSelector((state) => selectIsLoaded(state, 'horses'));
  return horse ? (
    <HorseProfile key={`${horseId}/${initialTab}`} horse={horse} initialTab={initialTab} />
  ) : (
    <MissingRecordScreen recordName="horse" isLoading={!isLoaded} />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solidBar: { backgroundColor: colors.background },
  tabs: { pointerEvents: 'box-none' },
  titleBlock: {
    gap: spacing.xs,
    marginTop: -radii.card,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxl },
}));
