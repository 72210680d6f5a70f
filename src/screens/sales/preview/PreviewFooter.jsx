import { StyleSheet } from 'react-native';
import { Button, Column, Row, ScreenFooter, Text } from '../../../components/ui';
import { useToast } from '../../../hooks/useToast';

export function PreviewFooter({ priceText, contactPhone }) {
  const showToast = useToast();
  return (
    <ScreenFooter>
      <Row gap="sm" isWrapping>
        <Column style={styles.price}>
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
          isFlexible
          onPress={() => showToast({ message: 'Buyers send you their name, email and a message here.' })}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ price: { flexGrow: 4 } });
