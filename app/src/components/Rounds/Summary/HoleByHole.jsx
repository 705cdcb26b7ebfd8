import { GAMES } from '@golf-community/rules/games/games';
import { scoreOn } from '@golf-community/rules/round/cardProgress';
import { View } from 'react-native';
import { spokenScore } from '../../../helpers/Scoring/cardText.helper';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import styles from '../../../styles/Rounds/roundReport.styles';
import { Panel, Text } from '../../Common';
import ScoreMark from '../../Scoring/Card/ScoreMark';

const FIGURE = { figures: true, centred: true, numberOfLines: 1, maxFontSizeMultiplier: 1.15 };
const SCORE = { heading: 'Score' };
const HIT = { mark: '✓', spoken: 'hit', tone: 'good' };
const MISSED = { mark: '✕', spoken: 'missed', tone: 'third' };

const FAIRWAY = {
  hit: HIT,
  miss: MISSED,
  left: { ...MISSED, mark: '←', spoken: 'missed left' },
  right: { ...MISSED, mark: '→', spoken: 'missed right' },
};

const figure = (value) => (value == null ? null : { mark: value, spoken: value });
const outcome = (wasHit) => (wasHit == null ? null : wasHit ? HIT : MISSED);

const pointsColumn = (points) => ({
  heading: points.heading,
  name: points.name.toLowerCase(),
  of: (_, score) => (score?.points == null ? null : figure(points.figure(score.points))),
});

/** Each column's `of(hole, score)` gives its cell. One that is blank all the way down is left out. */
const columnsFor = (game, unit) => ({
  before: [
    { heading: unit === 'yards' ? 'Yds' : 'M', name: unit, of: (hole) => figure(hole[unit]) },
    { heading: 'Par', name: 'par', of: (hole) => figure(hole.par) },
  ],
  after: [
    ...(GAMES[game].points ? [pointsColumn(GAMES[game].points)] : []),
    { heading: 'Putt', name: 'putts', of: (_, score) => figure(score?.putts) },
    { heading: 'FW', name: 'fairway', of: (_, score) => FAIRWAY[score?.fairwaySide ?? score?.fairway] },
    { heading: 'GIR', name: 'green', of: (_, score) => outcome(score?.gir) },
    { heading: 'Pen', name: 'penalties', of: (_, score) => figure(score?.penalties || null) },
  ],
});

function HoleRow({ hole, score, before, after }) {
  const spoken = (columns) =>
    columns.filter(({ of }) => of(hole, score)).map(({ name, of }) => `${name} ${of(hole, score).spoken}`);
  const label = [`Hole ${hole.number}`, ...spoken(before), spokenScore(score), ...spoken(after)].join(', ');
  const cell = ({ name, of }) => (
    <Text key={name} variant="small" tone={of(hole, score)?.tone ?? 'second'} {...FIGURE} style={styles.tableCell}>
      {of(hole, score)?.mark}
    </Text>
  );

  return (
    <View accessible role="img" aria-label={label} style={[styles.tableRow, styles.tableRule]}>
      <Text variant="label" {...FIGURE} style={styles.tableCell}>
        {hole.number}
      </Text>
      {before.map(cell)}
      <View style={[styles.tableScore, styles.tableMark]}>
        <ScoreMark score={score} received={hole.received} />
      </View>
      {after.map(cell)}
    </View>
  );
}

/** Everything recorded for one player, a hole to a row. */
export default function HoleByHole({ card, player }) {
  const [unit] = useLengthUnit();
  const { holes } = player.tee;
  const isUsed = ({ of }) => holes.some((hole) => of(hole, scoreOn(player, hole.number)));
  const [before, after] = Object.values(columnsFor(card.game, unit)).map((columns) => columns.filter(isUsed));
  const headings = [{ heading: 'Hole' }, ...before, SCORE, ...after];

  return (
    <Panel flush>
      <View aria-hidden style={[styles.tableRow, styles.tableHead]}>
        {headings.map((column) => (
          <Text
            key={column.heading}
            variant="tag"
            tone="onDark"
            {...FIGURE}
            style={column === SCORE ? styles.tableScore : styles.tableCell}
          >
            {column.heading}
          </Text>
        ))}
      </View>
      {holes.map((hole) => (
        <HoleRow key={hole.number} {...{ hole, before, after }} score={scoreOn(player, hole.number)} />
      ))}
    </Panel>
  );
}
