import { halvesText } from '@golf-community/rules/tournaments/matches';
import { View } from 'react-native';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import styles from '../../../styles/Tournaments/series.styles';
import { teamColours } from '../../../theme';
import { Stack, Text } from '../../Common';

const LARGEST_TEXT = 1.3;

/** Each team's points fill the bar from its own end, followed more faintly by the matches that it leads. */
function PointsBar({ teams, leftToPlay }) {
  const [first, second] = teams.map(({ points, projected, colour }) => [
    { flexGrow: points, backgroundColor: teamColours[colour] },
    [{ flexGrow: projected - points, backgroundColor: teamColours[colour] }, styles.projected],
  ]);
  return (
    <View aria-hidden style={styles.bar}>
      {[...first, { flexGrow: leftToPlay }, ...second.reverse()].map((part, at) => (
        <View key={at} style={part} />
      ))}
      <View style={styles.halfway} />
    </View>
  );
}

/** A cup's score, for a dark ground. A television gives its own `faces`. */
export default function CupScore({ board, faces = {} }) {
  const { teams, winners, finished, plannedPoints, leftToPlay } = board;
  if (teams.length < 2) return null;
  const isOpen = !finished && winners.length === 0 && plannedPoints > 0;
  const outlook = dotted([
    teams.some(({ points, projected }) => projected > points) &&
      `Projected ${teams.map((team) => halvesText(team.projected)).join(' – ')}`,
    leftToPlay > 0 && `${counted(leftToPlay, 'point')} yet to tee off`,
  ]);
  const showsNeeds = isOpen && teams.every(({ needs }) => needs > 0);
  return (
    <Stack gap="sm">
      <View style={styles.teams}>
        {teams.map(({ name, colour, points, needs, holds }) => (
          <View key={name} accessible style={[styles.team, { backgroundColor: teamColours[colour] }]}>
            <Text variant="strong" tone="onDark" centred maxFontSizeMultiplier={LARGEST_TEXT} style={faces.cell}>
              {name}
            </Text>
            <Text variant="display" tone="onDark" centred maxFontSizeMultiplier={1.2} style={faces.cupPoints}>
              {halvesText(points)}
            </Text>
            {showsNeeds && (
              <Text variant="caption" tone="onDark" centred maxFontSizeMultiplier={LARGEST_TEXT} style={faces.note}>
                {`${halvesText(needs)} more to ${holds ? 'retain' : 'win'}`}
              </Text>
            )}
          </View>
        ))}
      </View>
      <PointsBar teams={teams} leftToPlay={leftToPlay} />
      {outlook ? (
        <Text variant="small" tone="onDarkSecond" centred maxFontSizeMultiplier={LARGEST_TEXT} style={faces.note}>
          {outlook}
        </Text>
      ) : null}
    </Stack>
  );
}
