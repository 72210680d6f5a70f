import { Avatar, Column, Row, Text } from './ui';

/** The top of a person's detail screen. `children` are the details under the name. */
export function PersonHeader({ name, children }) {
  return (
    <Column align="center" gap="xs">
      <Avatar name={name} size={84} />
      <Text variant="largeTitle" role="heading" align="center" maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      <Row gap="sm" justify="center" isWrapping>
        {children}
      </Row>
    </Column>
  );
}
