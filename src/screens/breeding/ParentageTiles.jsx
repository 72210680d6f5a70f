import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Row, Text, Touchable } from '../../components/ui';
import { createStyles, useTheme } from '../../theme/theme';

function ParentTile({ label, name, horseId, tone }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const Container = horseId ? Touchable : View;
  const linkProps = horseId && { onPress: () => navigation.push('HorseDetail', { horseId }) };
  return (
    <Container style={[styles.tile, { backgroundColor: tones[tone].background }]} {...linkProps}>
      <Text variant="overline" color={tone}>
        {label}
      </Text>
      {name ? <Text variant="horseName">{name}</Text> : <Text color="textMuted">Not recorded</Text>}
    </Container>
  );
}

/** Sire and dam side by side. A parent with an id opens that horse. */
export function ParentageTiles({ sireId, sireName, damId, damName, isDonor }) {
  return (
    <Row gap="sm" align="stretch" isWrapping>
      <ParentTile label="Sire" name={sireName} horseId={sireId} tone="info" />
      <ParentTile label={isDonor ? 'Dam (donor)' : 'Dam'} name={damName} horseId={damId} tone="breeding" />
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '48%',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.control,
  },
}));
