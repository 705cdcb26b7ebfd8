import { withScore } from '@golf-community/rules/card';
import { scoreOn } from '@golf-community/rules/cardProgress';
import { scoreWarning } from '@golf-community/rules/holeScore';
import { lockOn } from '@golf-community/rules/roundRights';
import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { holeFacts, holeOf, receivedText } from '../../helpers/cardText.helper';
import { dotted } from '../../helpers/courseText.helper';
import { savedScore } from '../../helpers/draft.helper';
import styles from '../../styles/holeEntry.styles';
import { IconButton, Notice, Row, Stack, Text } from '../Common';
import StrokeDots from '../Courses/StrokeDots';
import NumberRow from './NumberRow';
import PlayerQuestions from './PlayerQuestions';
import RunningTotal from './RunningTotal';
import StatKeys from './StatKeys';

const AROUND_PAR = [-1, 0, 1, 2, 3];

const LOCKS = {
  submitted: 'This line is submitted for handicap. Its player can withdraw it to change a score.',
  corrected: 'The organiser corrected this score, so only they can change it.',
  event_finished: 'The tournament is finished, so only its organiser can change a score.',
};

/** One player's hole. `unit` is given where their tee is not the one in the banner. */
export default memo(function PlayerScore(props) {
  const { card, player, number, draft, error, unit, userId, keepsStats, onToggleStats, onTap } = props;
  const { id, name } = player;
  const hole = holeOf(player, number);
  const score = draft?.score ?? savedScore(player, number);
  const line = draft ? withScore(player, card.game, hole, score) : player;
  const lock = lockOn(card, player, scoreOn(player, number), userId);
  const note = error ?? scoreWarning(score) ?? LOCKS[lock];
  const about = dotted([
    player.side && `Side ${player.side}`,
    unit ? holeFacts(hole, unit) : receivedText(hole.received),
  ]);
  const chooseStrokes = useCallback((strokes) => onTap(id, { strokes, pickedUp: false }), [id, onTap]);

  return (
    <View style={styles.player}>
      <Row style={styles.playerHead}>
        <Stack gap="none" fill>
          <Row
            gap="xs"
            accessible
            role="heading"
            aria-level={3}
            aria-label={dotted([name, receivedText(hole.received)])}
          >
            <Text variant="strong" numberOfLines={1} style={styles.shrinking}>
              {name}
            </Text>
            <StrokeDots strokes={hole.received} across />
          </Row>
          {about ? (
            <Text variant="caption" tone="second" numberOfLines={unit ? 2 : 1}>
              {about}
            </Text>
          ) : null}
        </Stack>
        <RunningTotal line={line} game={card.game} />
        <IconButton
          icon={keepsStats ? 'chevron-up' : 'chart-box-plus-outline'}
          tone="accent"
          label={`${name}’s putts and stats`}
          aria-expanded={keepsStats}
          onPress={() => onToggleStats(player)}
        />
      </Row>
      <NumberRow
        field="strokes"
        name={name}
        likely={AROUND_PAR.map((offset) => hole.par + offset)}
        value={score.strokes}
        pickedUp={score.pickedUp}
        kindOf={(strokes) => (strokes === hole.par ? 'par' : undefined)}
        disabled={lock !== null}
        onChoose={chooseStrokes}
        onPickUp={() => onTap(id, { strokes: null, pickedUp: true })}
        onClear={() => onTap(id, null)}
      />
      {(keepsStats || error) && (
        <StatKeys
          name={name}
          par={hole.par}
          score={score}
          disabled={lock !== null}
          onChange={(stat) => onTap(id, stat)}
        />
      )}
      {note ? (
        <View style={styles.note}>
          <Notice
            message={note}
            tint={error ? 'bad' : 'warning'}
            icon={note === LOCKS[lock] ? 'lock-outline' : undefined}
          />
        </View>
      ) : null}
      {!draft && <PlayerQuestions card={card} player={player} number={number} style={styles.note} />}
    </View>
  );
});
