import { Empty, ListRow, RowGroup, Section } from '../../components/Common';
import RefusedEntry from '../../components/Play/RefusedEntry';
import RoundPage from '../../components/Play/RoundPage';
import { entryText } from '../../helpers/unsentText.helper';
import useOutbox from '../../hooks/useOutbox';
import useScorekeeper from '../../hooks/useScorekeeper';

export default function UnsentScreen() {
  const { entries, waiting, parked, retry, discard } = useOutbox();
  const keeper = useScorekeeper();
  const players = [
    ...keeper.cards().flatMap((card) => card.players),
    ...entries.flatMap((entry) => entry.player ?? []),
  ];
  const titleOf = (entry) => entryText(entry, players);
  const refused = parked.filter((entry) => entry.refusal);
  const heldUp = parked.filter((entry) => !entry.refusal);

  const listed = (title, some) =>
    some.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {some.map((entry) => (
            <ListRow key={entry.id} title={titleOf(entry)} subtitle={entry.courseName} />
          ))}
        </RowGroup>
      </Section>
    );

  return (
    <RoundPage title="Unsent">
      {entries.length === 0 && (
        <Empty
          icon="cloud-check-outline"
          tint="good"
          title="Everything is sent"
          message="The server has all your scores."
        />
      )}
      {refused.map((entry) => (
        <RefusedEntry key={entry.id} entry={entry} title={titleOf(entry)} onRetry={retry} onDiscard={discard} />
      ))}
      {listed('Waiting on the above', heldUp)}
      {listed('Will be sent when there is a signal', waiting)}
    </RoundPage>
  );
}
