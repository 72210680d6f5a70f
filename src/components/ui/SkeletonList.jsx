import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Card } from './Card';
import { ScreenBlock } from './Screen';
import { Column, Row } from './Stack';

/** Placeholder cards for a list whose first load has not finished. `imageSize` 0 omits the picture. */
export function SkeletonList({ rowCount = 5, imageSize = 72 }) {
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            {imageSize > 0 && <View style={[styles.block, { width: imageSize, height: imageSize }]} />}
            <Column gap="sm" isFlexible>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

/** A `SkeletonList` within the screen's gutters. */
export function ScreenSkeleton(skeletonProps) {
  return (
    <ScreenBlock>
      <SkeletonList {...skeletonProps} />
    </ScreenBlock>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  block: { borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  title: { width: '45%', height: 16 },
  subtitle: { width: '70%', height: 12 },
}));
