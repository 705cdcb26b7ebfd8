import useOnline from '../../../hooks/Common/useOnline';
import { Button, RowGroup, Section } from '../../Common';
import FriendsRoundRow from '../FriendsRoundRow';

/** Draws nothing with no signal, when the list could only be out of date. */
export default function PlayingNow({ query }) {
  const online = useOnline();
  if (!online || query.items.length === 0) return null;
  return (
    <Section title="Playing now">
      <RowGroup>
        {query.items.map((round) => (
          <FriendsRoundRow key={round.id} round={round} />
        ))}
      </RowGroup>
      {query.hasNextPage ? (
        <Button kind="quiet" label="Show more" busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
      ) : null}
    </Section>
  );
}
