import { useState } from 'react';
import { FlatList } from 'react-native';
import { matchesTyped } from '../../helpers/Common/textSearch.helper';
import Empty from './Empty';
import OptionRow from './OptionRow';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const MOST_WITHOUT_SEARCH = 12;

function OpenPicker({ title, options, value, onChange, onClose }) {
  const [text, setText] = useState('');
  const searchable = options.length > MOST_WITHOUT_SEARCH;
  const matches = options.filter(({ label, aliases = '' }) => matchesTyped(`${label} ${aliases}`, text));

  function choose(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      tall={searchable}
      pinned={searchable && <SearchBox label="Search" value={text} onChange={setText} />}
    >
      <FlatList
        data={matches}
        initialNumToRender={MOST_WITHOUT_SEARCH + 2}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <OptionRow
            title={item.label}
            subtitle={item.hint}
            chosen={item.value === value}
            onPress={() => choose(item)}
          />
        )}
        ListEmptyComponent={
          <Empty icon="magnify" title="Nothing matches" message="Check the spelling, or type less." />
        }
      />
    </Sheet>
  );
}

/** One of a list, searchable when it is long. Each option is `{ value, label, hint?, aliases? }`. */
export default function PickerSheet({ open = true, ...picker }) {
  return open ? <OpenPicker {...picker} /> : null;
}
