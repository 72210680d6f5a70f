import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { PedigreeTree } from '../../../components/horses/PedigreeTree';
import { useMediaList } from '../../../components/media/useMediaList';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import {
  Badge,
  Button,
  CardList,
  Column,
  NavigationBar,
  Row,
  Screen,
  ScreenScrollView,
  Text,
  ValueRow,
} from '../../../components/ui';
import { buildPublicListing } from '../../../domain/sales/publicListing';
import { useToday } from '../../../hooks/useClock';
import { selectHorse } from '../../../store/horses/selectors';
import { selectPedigree } from '../../../store/pedigree/selectors';
import { selectStable } from '../../../store/session/selectors';
import { createStyles } from '../../../theme/theme';
import { PreviewFooter } from './PreviewFooter';
import { PreviewGallery } from './PreviewGallery';

function Attributes({ attributes }) {
  const styles = useStyles();
  return (
    <Row align="flex-start" isWrapping style={styles.attributes}>
      {attributes.map(({ label, value }) => (
        <View key={label} accessible style={styles.attribute}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </View>
      ))}
    </Row>
  );
}

/** Shows the fields of the sales page. Route parameters: `{ listing, drafts? }`, which need not be saved. */
export function ListingPreviewScreen({ navigation, route }) {
  const { listing, drafts } = route.params;
  const today = useToday();
  const stable = useSelector(selectStable);
  const horse = useSelector((state) => selectHorse(state, listing.horseId));
  const pedigree = useSelector((state) => selectPedigree(state, listing.horseId));
  const mediaList = useMediaList(listing.mediaIds, drafts);

  if (!horse) {
    return <MissingRecordScreen recordName="horse" />;
  }

  const page = buildPublicListing({ listing, horse, pedigree, stableName: stable.name, today });
  const openViewer = (initialIndex) =>
    navigation.navigate('MediaViewer', { mediaIds: listing.mediaIds, drafts, initialIndex });

  return (
    <Screen footer={!page.isSold && <PreviewFooter {...page} />}>
      <NavigationBar
        title="What buyers see"
        leading={<Button title="Close" variant="plain" isCompact onPress={() => navigation.goBack()} />}
      />
      <ScreenScrollView>
        <Row gap="md">
          <Column isFlexible>
            <Text variant="horseName">{page.stableName}</Text>
          </Column>
          <Badge label={page.isSold ? 'Sold' : 'For sale'} tone={page.isSold ? 'accent' : 'primary'} />
        </Row>
        <PreviewGallery mediaList={mediaList} onOpen={openViewer} />
        <View>
          <Text variant="largeTitle" role="heading">
            {page.horseName}
          </Text>
          {page.shortPedigree && <Text color="textMuted">{page.shortPedigree}</Text>}
        </View>
        <Attributes attributes={page.attributes} />
        {page.description !== '' && <Text>{page.description}</Text>}
        {page.pedigree && (
          <>
            <Text variant="title" role="heading">
              Pedigree
            </Text>
            <PedigreeTree pedigree={page.pedigree} />
          </>
        )}
        {page.registrations.length > 0 && (
          <CardList>
            {page.registrations.map(({ body, number }, index) => (
              <ValueRow key={index} label={body} value={number} />
            ))}
          </CardList>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  attributes: {
    rowGap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  attribute: { width: '33%', paddingRight: spacing.xs },
}));
