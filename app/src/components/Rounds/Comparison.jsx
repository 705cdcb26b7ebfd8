import { scoreOn } from '@golf-community/rules/cardProgress';
import { formatToPar } from '@golf-community/rules/format';
import { describeStats, SPREAD_LABELS } from '../../helpers/roundStats.helper';
import useComparison from '../../hooks/useComparison';
import styles from '../../styles/roundReport.styles';
import { Empty, Row, RowGroup, Section } from '../Common';
import { PickerField } from '../Form';
import VersusRow from './VersusRow';

function totalsOf(player) {
  const played = (figure) => (player.thru > 0 ? figure : null);
  const toPar = played(player.toPar);
  return [
    { label: 'Holes', value: player.thru },
    { label: 'Strokes', value: played(player.gross) },
    { label: 'To par', value: toPar === null ? null : formatToPar(toPar), merit: toPar && -toPar / player.thru },
    { label: 'Points', value: played(player.points), merit: played(player.points && player.points / player.thru) },
  ];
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
    .filter(({ left, right }) => left.value != null || right.value != null);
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

export default function Comparison({ card, playerId }) {
  const { contenders, rivals, left, right, setLeftId, setRightId } = useComparison(card, playerId);
  if (!right) {
    const message = 'Once you have played another round, it can stand beside this one.';
    return <Empty icon="compare-horizontal" title="Nothing to compare yet" message={message} />;
  }
  const players = [left.player, right.player];
  const isSameCourse = left.card.courseId === right.card.courseId;
  return (
    <>
      <Row>
        <PickerField label="Player" options={contenders} value={left.value} onChange={setLeftId} style={styles.half} />
        <PickerField label="Against" options={rivals} value={right.value} onChange={setRightId} style={styles.half} />
      </Row>
      <VersusTable title="Score" players={players} rowsOf={totalsOf} />
      <VersusTable title="Stats" players={players} rowsOf={statsOf} />
      {isSameCourse && <VersusTable title="Hole by hole" players={players} rowsOf={holesOf(left.card.order)} />}
    </>
  );
}
