import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PedigreeTree } from '../../components/horses/PedigreeTree';
import { MediaTile } from '../../components/media/MediaTile';
import { useMediaList } from '../../components/media/useMediaList';
import {
  Badge,
  Button,
  CardList,
  Column,
  NavigationBar,
  Notice,
  Row,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
  ValueRow,
} from '../../components/ui';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { formatMediaLabel } from '../../domain/media/schema';
import { buildPublicListing } from '../../domain/sales/publicListing';
import { useToday } from '../../hooks/useClock';
import { useToast } from '../../hooks/useToast';
import { selectHorse } from '../../store/horses/selectors';
import { selectPedigree } from '../../store/pedigree/selectors';
import { selectStable } from '../../store/session/selectors';
import { createStyles } from '../../theme/theme';

function Gallery({ mediaList, onOpen }) {
  const styles = useStyles();
  const coverIndex = mediaList.findIndex(({ kind }) => kind === 'photo');
  return (
    <>
      {coverIndex >= 0 ? (
        <MediaTile
          media={mediaList[coverIndex]}
          isFullSize
          label="Cover photo"
          onPress={() => onOpen(coverIndex)}
          style={styles.cover}
        />
      ) : (
        <Notice
          tone="accent"
          icon="camera-outline"
          message="Your cover photo goes here. Add one before you publish."
        />
      )}
      {mediaList.some((_, index) => index !== coverIndex) && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
          {mediaList.map((media, index) => (
            <MediaTile
              key={media.id}
              media={media}
              label={formatMediaLabel(media, index)}
              onPress={() => onOpen(index)}
              style={styles.thumbnail}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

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

function OfferFooter({ priceText, contactPhone }) {
  const showToast = useToast();
  return (
    <ScreenFooter>
      <Row gap="sm" justify="flex-end" isWrapping>
        <Column style={useStyles().price}>
          <Text variant="caption" color="textMuted">
            Price
          </Text>
          <Text variant="horseName">{priceText}</Text>
        </Column>
        {contactPhone && (
          <Button
            title="Call"
            variant="secondary"
            onPress={() => showToast({ message: `This calls ${contactPhone}.` })}
          />
        )}
        <Button
          title="Send an enquiry"
          onPress={() => showToast({ message: 'Buyers send you their name, email and a message here.' })}
        />
      </Row>
    </ScreenFooter>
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
    return <UnavailableScreen recordName="horse" />;
  }

  const page = buildPublicListing({ listing, horse, pedigree, stableName: stable.name, today });
  const openViewer = (initialIndex) =>
    navigation.navigate('MediaViewer', { mediaIds: listing.mediaIds, drafts, initialIndex });

  return (
    <Screen footer={!page.isSold && <OfferFooter {...page} />}>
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
        <Gallery mediaList={mediaList} onOpen={openViewer} />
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
  cover: { width: '100%', aspectRatio: 3 / 2 },
  strip: { gap: spacing.sm },
  thumbnail: { width: 84, height: 60 },
  attributes: {
    rowGap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  attribute: { width: '33%', paddingRight: spacing.xs },
  price: { flexGrow: 1 },
}));
