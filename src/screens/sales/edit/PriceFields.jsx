import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Column, FormCard, Row, SelectField, SwitchField, TextField } from '../../../components/ui';
import { listCurrencyOptions } from '../../../domain/sales/currencies';
import { formatPrice, parsePrice } from '../../../domain/sales/price';

export function PriceFields() {
  const [priceText, currency] = useWatch({ name: ['price', 'currency'] });
  const currencyOptions = useMemo(() => listCurrencyOptions(), []);
  const { value: price } = parsePrice(priceText, currency);

  return (
    <FormCard>
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <TextField
            name="price"
            label="Price"
            hint={price === undefined ? undefined : formatPrice(price, currency)}
            keyboardType="decimal-pad"
          />
        </Column>
        <View style={styles.currency}>
          <SelectField name="currency" label="Currency" options={currencyOptions} />
        </View>
      </Row>
      <SwitchField name="priceOnRequest" label="Price on request" description="Hides the price from buyers" />
    </FormCard>
  );
}

const styles = StyleSheet.create({ currency: { width: '38%' } });
