import { useWindowDimensions, View } from 'react-native';
import {
  CAPTIONED_PATHS,
  formatPathLabel,
  isSirePath,
  PATHS_BY_GENERATION,
} from '../../domain/pedigree/tree';
import { createStyles, useTheme } from '../../theme/theme';
import { Card, Icon, Row, Text, Touchable } from '../ui';

const GAP = 5;
const FONT_SIZE_BY_GENERATION = { 1: 17, 2: 15, 3: 13 };
const MIN_FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.3;
// The gutters, padding and gaps across the window, and a letter's width as a fraction of the font size.
const TOTAL_SPACING = 112;
const LETTER_WIDTH_RATIO = 0.6;

/** Returns the text props that keep the longest word of `name` on one line, also at a large text size. */
function getNameProps({ name, generation, windowWidth }) {
  const columnWidth = (windowWidth - TOTAL_SPACING) / PATHS_BY_GENERATION.length;
  const maxWordLength = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  const fittingSize = Math.max(MIN_FONT_SIZE, Math.floor(columnWidth / (maxWordLength * LETTER_WIDTH_RATIO)));
  const fontSize = Math.min(FONT_SIZE_BY_GENERATION[generation], fittingSize);
  return {
    style: { fontSize, lineHeight: fontSize + 4 },
    maxFontSizeMultiplier: Math.min(MAX_FONT_SCALE, fittingSize / fontSize),
  };
}

function AncestorCell({ ancestor, isRepeated, isEditable, onPress, onLongPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const { path, name, horseId } = ancestor;
  const tone = isSirePath(path) ? 'info' : 'breeding';
  const pathLabel = formatPathLabel(path);
  const label =
    !name && isEditable ? `Add ${pathLabel.toLowerCase()}` : `${pathLabel}: ${name ?? 'not listed'}`;
  const style = [
    styles.cell,
    name ? { backgroundColor: tones[tone].background } : styles.emptyCell,
    isRepeated && styles.repeatedCell,
  ];

  const content = (
    <>
      <Row gap="xs" isWrapping>
        {CAPTIONED_PATHS.includes(path) && (
          <Text variant="badge" color={tone} maxFontSizeMultiplier={1.2} style={styles.caption}>
            {pathLabel}
          </Text>
        )}
        {horseId && <Icon name="link-variant" size={14} color={tone} />}
      </Row>
      {name ? (
        <Text variant="horseNameSmall" {...getNameProps({ name, generation: path.length, windowWidth })}>
          {name}
        </Text>
      ) : (
        <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {isEditable ? '+ Add' : 'Not listed'}
        </Text>
      )}
    </>
  );
  if (!isEditable && !horseId) {
    return (
      <View accessible aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} onLongPress={onLongPress} style={style}>
      {content}
    </Touchable>
  );
}

/** An ancestor beside its two parents. Nesting keeps them aligned however long the names are. */
function Branch({ path, renderCell }) {
  const styles = useStyles();
  const laterGenerationCount = PATHS_BY_GENERATION.length - path.length;
  return (
    <View style={styles.branch}>
      <View style={styles.column}>{renderCell(path)}</View>
      {laterGenerationCount > 0 && (
        <View style={[styles.column, { flex: laterGenerationCount }]}>
          <Branch path={`${path}s`} renderCell={renderCell} />
          <Branch path={`${path}d`} renderCell={renderCell} />
        </View>
      )}
    </View>
  );
}

/**
 * Three generations, left to right. A tap on a linked ancestor calls `onOpen(horseId)`. With `onEdit`,
 * a tap on any other, or a long press, calls `onEdit(path)`.
 */
export function PedigreeTree({ pedigree, repeatedPaths = [], onOpen, onEdit }) {
  const styles = useStyles();

  function renderCell(path) {
    const { horseId } = pedigree[path];
    return (
      <AncestorCell
        ancestor={pedigree[path]}
        isRepeated={repeatedPaths.includes(path)}
        isEditable={Boolean(onEdit)}
        onPress={() => (horseId ? onOpen(horseId) : onEdit(path))}
        onLongPress={onEdit && (() => onEdit(path))}
      />
    );
  }

  return (
    <Card style={styles.tree}>
      <Branch path="s" renderCell={renderCell} />
      <Branch path="d" renderCell={renderCell} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  tree: { gap: GAP, padding: 10 },
  branch: { flexDirection: 'row', flexGrow: 1, gap: GAP },
  column: { flex: 1, gap: GAP },
  cell: {
    flexGrow: 1,
    minHeight: sizes.input,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  emptyCell: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
  repeatedCell: { borderColor: colors.accent },
  caption: { fontSize: 11, textTransform: 'uppercase' },
}));
