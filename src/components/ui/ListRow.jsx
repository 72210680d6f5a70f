import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a `CardList`. With `onPress` it is a button, with a chevron unless `hasChevron` is false. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  titleVariant = 'bodyStrong',
  titleColor,
  titleLineCount = 2,
  subtitleLineCount = 3,
  hasChevron = true,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Text variant={titleVariant} color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {content}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.inset,
    paddingVertical: 9,
  },
}));
