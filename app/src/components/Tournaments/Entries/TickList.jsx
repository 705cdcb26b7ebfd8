import { useState } from 'react';
import { matchesTyped } from '../../../helpers/Common/textSearch.helper';
import { RowGroup, SearchBox } from '../../Common';
import TickRow from './TickRow';

const MOST_SHOWN = 12;

/** Ticks some of a field. Each option is `{ id, title, subtitle, fits }`, and `value` is the ids that are ticked. */
export default function TickList({ options, value, onChange, searchLabel = 'Search players' }) {
  const [text, setText] = useState('');
  const ticked = options.filter(({ id }) => value.includes(id));
  const found = options.filter(({ title, subtitle }) => matchesTyped(`${title} ${subtitle}`, text));
  const shown = [...new Set([...found.slice(0, MOST_SHOWN), ...ticked])];

  function row({ id, fits, ...words }) {
    const isTicked = value.includes(id);
    const toggle = () => onChange(isTicked ? value.filter((other) => other !== id) : [...value, id]);
    return <TickRow key={id} {...words} ticked={isTicked} disabled={!isTicked && !fits} onPress={toggle} />;
  }
  return (
    <>
      {options.length > MOST_SHOWN && <SearchBox label={searchLabel} value={text} onChange={setText} />}
      {shown.length > 0 && <RowGroup>{shown.map(row)}</RowGroup>}
    </>
  );
}
