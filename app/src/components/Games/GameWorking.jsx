import { withMinus } from '@golf-community/rules/common/format';
import { callText } from '@golf-community/rules/games/calls';
import { gameWorking } from '@golf-community/rules/games/working';
import { ScrollView, View } from 'react-native';
import { asPicture } from '../../helpers/Common/spoken.helper';
import { dotted } from '../../helpers/Common/wording.helper';
import { sideName } from '../../helpers/Games/standing.helper';
import { nameIn, receivedText } from '../../helpers/Scoring/cardText.helper';
import styles, { HOLE_WIDTH, SIDE_WIDTH } from '../../styles/Games/working.styles';
import { Panel, Row, Section, Text } from '../Common';
import StrokeDots from '../Courses/Scorecard/StrokeDots';

const FIGURE = { figures: true, centred: true, maxFontSizeMultiplier: 1.15 };

const ballText = ({ strokes, pickedUp }) => (pickedUp ? '✕' : (strokes ?? '–'));

const pointsText = (points) => `${withMinus(String(points))} ${Math.abs(points) === 1 ? 'pt' : 'pts'}`;

/** What counted, unless it only repeats a lone ball, and the points that it made. */
function outcomeOf({ balls, figure, points }) {
  const isRepeat = balls.length === 1 && String(balls[0].strokes) === figure;
  return [!isRepeat && figure, points && pointsText(points)].filter(Boolean);
}

function SideCell({ name, cell }) {
  const outcome = outcomeOf(cell);
  const spokenBall = (ball) => dotted([ball.pickedUp ? 'picked up' : ball.strokes, receivedText(ball.received)]);
  const spoken = dotted([
    name,
    ...cell.balls.map(spokenBall),
    outcome.length > 0 && `counts ${dotted(outcome)}`,
    cell.won && 'won',
  ]);
  return (
    <View accessible {...asPicture(spoken)} style={[styles.side, cell.won && styles.won]}>
      <Row>
        {cell.balls.map((ball) => (
          <Row key={ball.playerId} gap="none">
            <Text variant={cell.won ? 'strong' : 'body'} {...FIGURE}>
              {ballText(ball)}
            </Text>
            <StrokeDots strokes={ball.received} />
          </Row>
        ))}
      </Row>
      {outcome.map((line) => (
        <Text key={line} variant="caption" tone="second" {...FIGURE}>
          {line}
        </Text>
      ))}
    </View>
  );
}

/** Each hole played, with every side's balls, the strokes on them and what counted. A wide field scrolls sideways. */
export default function GameWorking({ card, result }) {
  const holes = gameWorking(card, result);
  if (!holes?.length) return null;
  const names = result.sides.map((ids) => sideName(card, ids));
  const mostBalls = Math.max(2, ...holes[0].cells.map((cell) => cell.balls.length));
  const width = HOLE_WIDTH + (names.length * SIDE_WIDTH * mostBalls) / 2;

  return (
    <Section title="Hole by hole">
      <Panel flush>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.stretching}>
          <View style={[styles.stretching, { width }]}>
            <View aria-hidden style={[styles.row, styles.head]}>
              {['Hole', ...names].map((name, at) => (
                <Text key={at} variant="tag" {...FIGURE} numberOfLines={2} style={at ? styles.name : styles.hole}>
                  {name}
                </Text>
              ))}
            </View>
            {holes.map(({ number, cells, calls }) => (
              <View key={number} style={styles.ruled}>
                <View style={styles.row}>
                  <Text variant="label" tone="second" aria-label={`Hole ${number}`} {...FIGURE} style={styles.hole}>
                    {number}
                  </Text>
                  {cells.map((cell, at) => (
                    <SideCell key={at} name={names[at]} cell={cell} />
                  ))}
                </View>
                {calls.length > 0 && (
                  <Text variant="caption" tone="accent" style={styles.calls}>
                    {dotted(calls.map((call) => callText(result, call, nameIn(card))))}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </ScrollView>
      </Panel>
      <Text variant="small" tone="third">
        A dot is a stroke. Under the scores is what counted, and a box marks who won the hole.
      </Text>
    </Section>
  );
}
