import { useState } from 'react';
import { matchesTyped } from '../../../helpers/Common/textSearch.helper';
import { useFriends } from '../../../hooks/Circle/useFriends';
import { Icon, QueryState, RowGroup, SearchBox, Skeleton, Stack, Text } from '../../Common';
import { PlainGolferRow } from './GolferRow';

const MOST_SHOWN = 12;

/** Ticks up to `max` friends. `value` is their ids, and those in `exceptIds` are not offered. */
export default function FriendChecklist({ value, onChange, max = Infinity, exceptIds = [] }) {
  const circle = useFriends();
  const [text, setText] = useState('');
  const offered = circle.friends.filter(({ id }) => !exceptIds.includes(id));
  const matches = offered.filter(({ displayName }) => matchesTyped(displayName, text));

  function row(friend) {
    const ticked = value.includes(friend.id);
    return (
      <PlainGolferRow
        key={friend.id}
        golfer={friend}
        role="checkbox"
        label={friend.displayName}
        aria-checked={ticked}
        disabled={!ticked && value.length >= max}
        trailing={<Icon name={ticked ? 'check-circle' : 'circle-outline'} tone={ticked ? 'accent' : 'edge'} />}
        onPress={() => onChange(ticked ? value.filter((id) => id !== friend.id) : [...value, friend.id])}
      />
    );
  }

  function note() {
    if (circle.friends.length === 0) return 'No friends yet. Find them under Circle, in Friends.';
    if (offered.length === 0) return 'All your friends are here already.';
    if (matches.length === 0) return 'No friend by that name.';
    return matches.length > MOST_SHOWN ? `Search to see ${matches.length - MOST_SHOWN} more.` : null;
  }

  return (
    <QueryState query={circle} skeleton={<Skeleton count={1} />}>
      {() => (
        <Stack gap="sm">
          {offered.length > MOST_SHOWN && <SearchBox label="Search friends" value={text} onChange={setText} />}
          {matches.length > 0 && <RowGroup>{matches.slice(0, MOST_SHOWN).map(row)}</RowGroup>}
          {note() && (
            <Text variant="small" tone="third">
              {note()}
            </Text>
          )}
        </Stack>
      )}
    </QueryState>
  );
}
