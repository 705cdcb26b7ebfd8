import { SIDES } from '@golf-community/rules/games/sides';
import { matchText } from '@golf-community/rules/tournaments/matches';
import { useWindowDimensions, View } from 'react-native';
import { dotted } from '../../../helpers/Common/wording.helper';
import { matchProgress } from '../../../helpers/Tournaments/teams.helper';
import layout from '../../../styles/Common/layout.styles';
import styles, { sideWidthIn } from '../../../styles/Tournaments/matches.styles';
import { Icon, Tappable, Text } from '../../Common';

// Three columns share a phone's width.
const LARGEST_TEXT = 1.3;
const LETTER_WIDTH = 8;

const Cell = (props) => <Text maxFontSizeMultiplier={LARGEST_TEXT} {...props} />;

/** A name with a word too long for its column needs the row's whole width. */
function useIsStacked(sides) {
  const { width, fontScale } = useWindowDimensions();
  const letters = Math.max(...sides.flatMap(({ name }) => name.split(/[\s-]/).map((word) => word.length)));
  return letters * LETTER_WIDTH * Math.min(fontScale, LARGEST_TEXT) > sideWidthIn(width);
}

/** One match of a leaderboard: a side at each edge, and between them how it stands, pointing at whoever is ahead. */
export default function MatchRow({ pairing, holeCount, leaderColour, note, onPress }) {
  const { sides, leader, status } = pairing;
  const [standing, progress] = [matchText(pairing, holeCount), matchProgress(pairing)];
  const tone = { waiting: 'third', live: leaderColour ? 'ink' : 'accent', finished: 'onDark' }[status];
  const ahead = leader && `${sides[SIDES.indexOf(leader)].name} ${status === 'live' ? 'ahead' : 'won'}`;
  const colouring =
    leaderColour &&
    (status === 'live' ? [styles.outlined, { borderColor: leaderColour }] : { backgroundColor: leaderColour });
  const Frame = onPress ? Tappable : View;
  const isStacked = useIsStacked(sides);

  const side = (at, style) => (
    <Cell
      fill={!isStacked}
      variant={leader === SIDES[at] ? 'label' : 'small'}
      tone={leader === SIDES[at] ? 'ink' : 'second'}
      style={style}
    >
      {sides[at].name}
    </Cell>
  );
  return (
    <Frame
      accessible
      {...(onPress ? { onPress } : { role: 'group' })}
      aria-label={dotted([`${sides[0].name} v ${sides[1].name}`, ahead, standing, progress, note])}
      style={styles.row}
    >
      <View style={[!isStacked && layout.row, styles.sides]}>
        {side(0)}
        <View style={[layout.row, styles.standing, styles[status], colouring]}>
          {leader === 'A' && <Icon name="chevron-left" tone={tone} size={16} />}
          <View style={layout.fill}>
            <Cell variant="label" tone={tone} centred>
              {standing}
            </Cell>
            {progress ? (
              <Cell variant="caption" tone={tone} centred>
                {progress}
              </Cell>
            ) : null}
          </View>
          {leader === 'B' && <Icon name="chevron-right" tone={tone} size={16} />}
        </View>
        {side(1, styles.sideB)}
      </View>
      {note ? (
        <Cell variant="caption" tone="second" centred>
          {note}
        </Cell>
      ) : null}
    </Frame>
  );
}
