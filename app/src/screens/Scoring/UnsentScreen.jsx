import { GAMES } from '@golf-community/rules/games/games';
import { onlyMarks } from '@golf-community/rules/round/roundRights';
import { Button, Empty, ListRow, Notice, RowGroup, Section } from '../../components/Common';
import RefusedEntry from '../../components/Scoring/RefusedEntry';
import RoundPage from '../../components/Scoring/RoundPage';
import { strokesEntered } from '../../helpers/Scoring/cardText.helper';
import useSession from '../../hooks/Account/useSession';
import { useOutbox } from '../../hooks/Scoring/useOutbox';
import useScorekeeper from '../../hooks/Scoring/useScorekeeper';
import { useKeepLostFlight } from '../../hooks/Tournaments/useFlights';

function scoresText({ number, scores }, players) {
  const nameOf = (id) => players.find((player) => player.id === id)?.name;
  const scoreText = (score) => [nameOf(score.playerId), strokesEntered(score)].filter(Boolean).join(' ');
  return `Hole ${number}: ${scores.map(scoreText).join(', ')}`;
}

const WORDING = {
  addCourse: () => 'A course that you added',
  addTee: ({ tee }) => `Your ${tee.name} tee`,
  removeTee: ({ tee }) => `Removing your ${tee.name} tee`,
  confirmTee: ({ tee }) => `Confirming the ${tee.name} tee`,
  answerProposal: ({ tee }) => `Your answer about the ${tee.name} tee`,
  noteHole: ({ number, text }) => `Your note on hole ${number}: ${text}`,
  markHole: ({ number, spot, mark }) => `${mark ? 'Marking' : 'Unmarking'} the ${spot} of hole ${number}`,
  start: () => 'A new round',
  score: scoresText,
  addPlayer: ({ player }) => `${player.name} joining the round`,
  changePlayer: () => 'A change to a player',
  mergeGuests: () => 'Merging a guest’s two lines',
  changeTee: ({ tee }) => `A correction to the ${tee.name} tee`,
  putGame: ({ terms, isNew }) => `${isNew ? 'Adding' : 'A change to'} ${GAMES[terms.game].name}`,
  dropGame: () => 'Dropping a side game',
  call: ({ number }) => `A call on hole ${number}`,
  pay: () => 'A payment marked as made',
  unpay: () => 'A payment marked as not made',
  nameMarker: () => 'Which player you are',
  changeVisibility: () => 'Who sees the round',
  showLine: ({ shown }) => (shown ? 'Showing your scores to friends' : 'Hiding your scores from friends'),
  finish: () => 'Finishing the round',
  submit: () => 'Submitting for handicap',
  countNine: ({ counts }) => `${counts ? 'Counting a nine for' : 'Leaving a nine out of'} your WHS estimate`,
  withdraw: () => 'Withdrawing from your handicap',
  leave: () => 'Deleting the round',
};

/** An outbox entry in a golfer's words. `players` are those whose names the phone still has. */
const entryText = (entry, players) => WORDING[entry.type](entry, players);

/** For scores made in a tournament that has since been deleted, or from which the golfer was removed. */
function LostFlightNotice({ flight }) {
  const { keep, isKeeping } = useKeepLostFlight(flight.id);
  return (
    <Notice
      tint="warning"
      message={`The tournament at ${flight.courseName} was deleted, or you are no longer in it. Your scores are still on this phone.`}
    >
      <Button compact label="Keep as my own round" busy={isKeeping} onPress={keep} />
    </Notice>
  );
}

export default function UnsentScreen() {
  const { entries, waiting, parked, retry, discard } = useOutbox();
  const keeper = useScorekeeper();
  const userId = useSession().user.id;
  const rounds = [...new Set(entries.map((entry) => entry.roundId))].flatMap(
    (id) => (id && keeper.roundAsScored(id)) || [],
  );
  const players = [...rounds.flatMap((round) => round.players), ...entries.flatMap((entry) => entry.player ?? [])];
  const titleOf = (entry) => entryText(entry, players);
  const refused = parked.filter((entry) => entry.refusal);
  const heldUp = parked.filter((entry) => !entry.refusal);
  const isLostFlight = (round) =>
    round.tournamentId &&
    !onlyMarks(round, userId) &&
    refused.some((entry) => entry.roundId === round.id && entry.refusalCode === 'missing');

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
