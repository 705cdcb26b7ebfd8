import { formatToPar } from '@golf-community/rules/common/format';
import { pointsOnCard } from '@golf-community/rules/games/games';
import { indexPlayedOff } from '@golf-community/rules/handicap/handicap';
import { scoreOn } from '@golf-community/rules/round/cardProgress';
import { describeStats, SPREAD_LABELS } from '../../../helpers/Rounds/roundStats.helper';
import useComparison from '../../../hooks/Rounds/useComparison';
import { Empty, Notice, QueryState, RowGroup, Section, Skeleton, Tiles } from '../../Common';
import { PickerField } from '../../Common/Form';
import VersusRow from './VersusRow';

/** `points` is what both cards count them in, or null where they differ. */
function totalsOf(player, points) {
  const played = (figure) => (player.thru > 0 ? figure : null);
  const againstPar = (label, toPar) => ({
    label,
    value: toPar === null ? null : formatToPar(toPar),
    merit: toPar && -toPar / player.thru,
  });
  const hasHandicap = indexPlayedOff(player) !== null && player.points !== null;
  return [
    { label: 'Holes', value: player.thru },
    { label: 'Strokes', value: played(player.gross) },
    againstPar('To par', played(player.toPar)),
    againstPar('Net to par', hasHandicap ? played(player.netToPar) : null),
    points && {
      label: points.name,
      value: played(player.points) === null ? null : points.figure(player.points),
      merit: played(player.points && player.points / player.thru),
    },
  ].filter(Boolean);
}

function statsOf(player) {
  const { play, byPar, spread } = describeStats(player);
  return [...play, ...byPar, ...Object.entries(spread).map(([name, value]) => ({ label: SPREAD_LABELS[name], value }))];
}

const holesOf = (numbers) => (player) =>
  numbers.map((number) => {
    const score = scoreOn(player, number);
    const merit = score && (score.pickedUp ? -Infinity : -score.strokes);
    return { label: `Hole ${number}`, value: score?.pickedUp ? '✕' : score?.strokes, merit };
  });

function VersusTable({ title, players, rowsOf }) {
  const [lefts, rights] = players.map(rowsOf);
  const rows = lefts
    .map((left, at) => ({ label: left.label, left, right: rights[at] }))
    .filter(({ left, right }) => left.value || right.value);
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {rows.map((row) => (
          <VersusRow key={row.label} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}

function Tables({ left, right }) {
  const players = [left.player, right.player];
  if (players.includes(undefined)) return <Empty icon="account-off-outline" title="That player has left the card" />;
  const [first, second] = [left.round.data, right.round.data];
  const isSameCourse = first.courseId === second.courseId && first.courseName === second.courseName;
  const points = pointsOnCard(first.game) === pointsOnCard(second.game) ? pointsOnCard(first.game) : null;
  const numbers = [...new Set([...first.order, ...second.order])];
  return (
    <>
      {left.player.thru !== right.player.thru && (
        <Notice message="They have played different numbers of holes, so the figure in green is the better one per hole." />
      )}
      <VersusTable title="Score" players={players} rowsOf={(player) => totalsOf(player, points)} />
      <VersusTable title="Stats" players={players} rowsOf={statsOf} />
      {isSameCourse && <VersusTable title="Hole by hole" players={players} rowsOf={holesOf(numbers)} />}
    </>
  );
}

function SidePicker({ side: { contender }, ...picker }) {
  return <PickerField {...picker} value={contender.value} hint={contender.where} />;
}

export default function Comparison({ card, playerId }) {
  const { contenders, rivals, left, right, setLeftId, setRightId, isLoading } = useComparison(card, playerId);
  if (rivals.length === 0) {
    const message = 'Once you or a friend have played another round, it can stand beside this one.';
    return isLoading ? (
      <Skeleton />
    ) : (
      <Empty icon="compare-horizontal" title="Nothing to compare yet" message={message} />
    );
  }
  return (
    <>
      <Tiles>
        <SidePicker label="Player" side={left} options={contenders} onChange={setLeftId} />
        <SidePicker label="Against" side={right} options={rivals} onChange={setRightId} />
      </Tiles>
      <QueryState query={left.player ? right.round : left.round}>
        {() => <Tables left={left} right={right} />}
      </QueryState>
    </>
  );
}
