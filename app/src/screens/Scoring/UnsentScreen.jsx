import { Empty, ListRow, RowGroup, Section } from '../../components/Common';
import LostFlightNotice from '../../components/Scoring/LostFlightNotice';
import RefusedEntry from '../../components/Scoring/RefusedEntry';
import RoundPage from '../../components/Scoring/RoundPage';
import { entryText } from '../../helpers/Scoring/unsentText.helper';
import useOutbox from '../../hooks/Scoring/useOutbox';
import useScorekeeper from '../../hooks/Scoring/useScorekeeper';

export default function UnsentScreen() {
  const { entries, waiting, parked, retry, discard } = useOutbox();
  const keeper = useScorekeeper();
  const rounds = [...new Set(entries.map((entry) => entry.roundId))].flatMap(
    (id) => (id && keeper.roundAsScored(id)) || [],
  );
  const players = [...rounds.flatMap((round) => round.players), ...entries.flatMap((entry) => entry.player ?? [])];
  const titleOf = (entry) => entryText(entry, players);
  const refused = parked.filter((entry) => entry.refusal);
  const heldUp = parked.filter((entry) => !entry.refusal);
  const isLostFlight = ({ id, tournamentId }) =>
    tournamentId && refused.some((entry) => entry.roundId === id && entry.refusalCode === 'missing');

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
      {rounds.filter(isLostFlight).map((flight) => (
        <LostFlightNotice key={flight.id} flight={flight} />
      ))}
      {refused.map((entry) => (
        <RefusedEntry key={entry.id} entry={entry} title={titleOf(entry)} onRetry={retry} onDiscard={discard} />
      ))}
      {listed('Waiting on the above', heldUp)}
      {listed('Will be sent when there is a signal', waiting)}
    </RoundPage>
  );
}
