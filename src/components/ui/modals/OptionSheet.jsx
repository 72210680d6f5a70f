import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { toggleItem } from '../../../domain/arrays';
import { buildSearchText, searchEntries } from '../../../domain/text/search';
import { Button } from '../Button';
import { CardList, Divider } from '../Card';
import { CheckCircle } from '../Checkbox';
import { NoMatchState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { ScreenBlock } from '../Screen';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function addSearchText(option) {
  const { label, description, keywords = [] } = option;
  return { ...option, searchText: buildSearchText([label, description, ...keywords]) };
}

function SearchableOptions({ options, header, renderOption }) {
  const [query, setQuery] = useState('');
  const entries = useMemo(() => options.map(addSearchText), [options]);
  return (
    <>
      <ScreenBlock>
        <SearchField label="Search" value={query} onChange={setQuery} />
        {header}
      </ScreenBlock>
      <FlatList
        data={searchEntries(entries, query)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoMatchState title="Nothing matches" onClear={() => setQuery('')} />}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/**
 * Picks from `options`: `{ value, label, description?, keywords?, leading? }`. A long list gets a search field.
 * With `isMultiple`, `value` is a list and the sheet stays open until Done.
 */
export function OptionSheet({
  options,
  value,
  isMultiple,
  header,
  emptyMessage = 'There’s nothing to choose from yet.',
  onChange,
  ...sheetProps
}) {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectOption(option) {
    if (!isMultiple) {
      sheetProps.onClose();
    }
    onChange(isMultiple ? toggleItem(value, option.value) : option.value);
  }

  function renderOption(option) {
    const isChecked = isMultiple ? value.includes(option.value) : option.value === value;
    return (
      <ListRow
        key={option.value}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isChecked}
        label={option.label}
        accessibilityHint={option.description}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        trailing={(isMultiple || isChecked) && <CheckCircle isChecked={isChecked} />}
        hasChevron={false}
        onPress={() => selectOption(option)}
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isFullHeight={isSearchable}
      footer={isMultiple && <Button title="Done" onPress={sheetProps.onClose} />}
    >
      {isSearchable ? (
        <SearchableOptions options={options} header={header} renderOption={renderOption} />
      ) : (
        <>
          {header}
          {options.length > 0 ? (
            <CardList>{options.map(renderOption)}</CardList>
          ) : (
            <Text color="textMuted">{emptyMessage}</Text>
          )}
        </>
      )}
    </Sheet>
  );
}
