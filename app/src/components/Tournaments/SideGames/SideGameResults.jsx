import { isClaimed, sideGameName, winningText } from '@golf-community/rules/tournaments/sideGames';
import { dotted } from '../../../helpers/Common/wording.helper';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import { ListRow, RowGroup, Section, Text } from '../../Common';

/** Who holds each hole of a tournament's side games. With `onAward(result, hole)`, a claimed hole can be pressed. */
export default function SideGameResults({ results = [], isFinal, onAward }) {
  const [unit] = useLengthUnit();
  const holeRow = (result, hole) => (
    <ListRow
      key={hole.number}
      title={hole.name ?? (isFinal || hole.awarded ? 'Nobody' : 'Nobody yet')}
      tone={hole.name ? 'ink' : 'third'}
      subtitle={dotted([`Hole ${hole.number}`, hole.awarded && 'Set by the organiser'])}
      value={winningText(result, hole, unit)}
      onPress={onAward && isClaimed(result) ? () => onAward(result, hole) : undefined}
    />
  );
  return results.map((result) => (
    <Section key={result.id} title={isFinal ? sideGameName(result) : `${sideGameName(result)}, so far`}>
      {result.holes.length > 0 ? (
        <RowGroup>{result.holes.map((hole) => holeRow(result, hole))}</RowGroup>
      ) : (
        <Text tone="second">{result.problem ?? 'No hole has been won outright.'}</Text>
      )}
    </Section>
  ));
}
