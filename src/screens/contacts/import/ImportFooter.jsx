import { useState } from 'react';
import { Button, Chip, ChipRow, ScreenFooter, Text } from '../../../components/ui';
import { CONTACT_TYPE_LABELS, describeContactReaders } from '../../../domain/contacts/schema';
import { formatCount } from '../../../domain/text/format';

/** Chooses the type of the selected contacts, which `onImport(type)` receives. */
export function ImportFooter({ selectedCount, onImport }) {
  const [type, setType] = useState('client');
  return (
    <ScreenFooter>
      <ChipRow>
        {Object.entries(CONTACT_TYPE_LABELS).map(([value, label]) => (
          <Chip key={value} title={label} isSelected={value === type} onPress={() => setType(value)} />
        ))}
      </ChipRow>
      <Text variant="caption" color="textMuted">
        {describeContactReaders(type)}
      </Text>
      <Button
        title={
          selectedCount > 0 ? `Import ${formatCount(selectedCount, 'contact')}` : 'Choose contacts to import'
        }
        isDisabled={selectedCount === 0}
        onPress={() => onImport(type)}
      />
    </ScreenFooter>
  );
}
