import { sum } from '@golf-community/rules/common/arithmetic';
import { useRef } from 'react';
import { View } from 'react-native';
import { Button, Page, Row, Text } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import SeriesHeading from '../../components/Tournaments/Series/SeriesHeading';
import { counted } from '../../helpers/Common/wording.helper';
import { shareViewAsImage } from '../../helpers/Device/snapshot.helper';
import { figureText, roundWord } from '../../helpers/Tournaments/series.helper';
import useAction from '../../hooks/Common/useAction';
import { useStandings, useStandingsExport } from '../../hooks/Tournaments/useSeries';
import styles from '../../styles/Tournaments/leaderboard.styles';

const PLAYERS_ON_THE_POSTER = 10;

/** A cup's score in each session, or else the leading players. */
function posterLines(board) {
  if (!board.teams) {
    const leaders = board.rows.filter((row) => row.position).slice(0, PLAYERS_ON_THE_POSTER);
    return leaders.map(({ memberId, position, name, total }) => ({
      id: memberId,
      position,
      name,
      score: figureText(board, total),
    }));
  }
  return board.rounds
    .filter(({ status }) => status !== 'open')
    .map(({ id, name, weight }) => {
      const matches = board.matches.filter(({ roundId }) => roundId === id);
      const points = board.teams.map((_, at) => weight * sum(matches.map(({ sides }) => sides[at].points)));
      return { id, name, score: points.map((figure) => figureText(board, figure)).join(' – ') };
    });
}

function progressText(board) {
  if (board.finished) return 'Final standings';
  if (board.rounds.some(({ status }) => status === 'live')) return 'Still in play';
  const played = board.rounds.filter(({ status }) => status === 'finished').length;
  return played > 0 ? `After ${counted(played, roundWord(board))}` : 'Yet to start';
}

function SharePage({ seriesId, board }) {
  const poster = useRef(null);
  const exportCsv = useStandingsExport({ id: seriesId, name: board.name });
  const share = useAction({ mutationFn: () => shareViewAsImage(poster, board.name) });
  const footer = (
    <Row>
      <Button fill kind="secondary" label="Export CSV" busy={exportCsv.isPending} onPress={exportCsv.mutate} />
      <Button fill label="Share image" busy={share.isPending} onPress={share.mutate} />
    </Row>
  );
  return (
    <Page title="Share" footer={footer}>
      <View style={styles.posterFrame}>
        <View ref={poster} collapsable={false} style={styles.poster}>
          <SeriesHeading board={board} />
          {posterLines(board).map(({ id, position, name, score }) => (
            <Row key={id} accessible>
              {position ? (
                <Text variant="strong" tone="sky" figures style={styles.place}>
                  {position}
                </Text>
              ) : null}
              <Text variant="strong" tone="onDark" fill>
                {name}
              </Text>
              <Text variant="strong" tone="sky" figures>
                {score}
              </Text>
            </Row>
          ))}
          <Text variant="eyebrow" tone="onDarkSecond">
            {progressText(board)}
          </Text>
        </View>
      </View>
    </Page>
  );
}

export default function ShareSeriesScreen({ route }) {
  const { seriesId } = route.params;
  return (
    <Awaiting title="Share" query={useStandings(seriesId)}>
      {(board) => <SharePage seriesId={seriesId} board={board} />}
    </Awaiting>
  );
}
