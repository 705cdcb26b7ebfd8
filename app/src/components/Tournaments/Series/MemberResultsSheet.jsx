import { View } from 'react-native';
import { formatDay } from '../../../helpers/Common/calendar.helper';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { cellText, figureText, isDropped, placeText } from '../../../helpers/Tournaments/series.helper';
import styles from '../../../styles/Games/results.styles';
import { ListRow, RowGroup, Sheet, StatTiles, Text } from '../../Common';
import ScoreMark from '../../Scoring/Card/ScoreMark';

function BestHoles({ holes }) {
  return (
    <View style={styles.holeStrip}>
      {holes.map(({ number, score, toPar }) => (
        <View key={number} accessible style={styles.stripHole}>
          <Text variant="caption" tone="third" maxFontSizeMultiplier={1.3}>
            {number}
          </Text>
          {score === null ? <Text tone="third">–</Text> : <ScoreMark score={{ strokes: score, par: score - toPar }} />}
        </View>
      ))}
    </View>
  );
}

function resultNotes({ scoring }, round, cell) {
  if (!cell) return [round.status === 'finished' ? 'Did not play' : 'To come'];
  return [
    scoring === 'eclectic' && `${counted(cell.figure, 'hole')} bettered`,
    scoring === 'merit' && (cell.position ? `Place ${cell.position}` : 'No place'),
    cell.thru && `Thru ${cell.thru}`,
    isDropped(cell) && 'Not counted',
  ];
}

export default function MemberResultsSheet({ board, memberId, onClose }) {
  const row = board.rows.find((each) => each.memberId === memberId);
  if (!row) return null;
  const { won, lost, halved } = row.record ?? {};
  const stats = [
    { label: 'Position', value: placeText(row), hint: row.team },
    {
      label: board.unit === 'points' ? 'Points' : 'To par',
      value: figureText(board, row.total),
      hint: row.record && `Won ${won}, lost ${lost}, halved ${halved}`,
    },
  ];
  return (
    <Sheet title={row.name} onClose={onClose}>
      <StatTiles stats={stats} columns={2} />
      {row.holes ? <BestHoles holes={row.holes} /> : null}
      {board.rounds.length > 0 && (
        <RowGroup>
          {board.rounds.map((round, at) => (
            <ListRow
              key={round.id}
              accessible
              title={round.name}
              subtitle={dotted([formatDay(round.date), ...resultNotes(board, round, row.rounds[at])])}
              value={row.holes ? null : cellText(board, row.rounds[at])}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
