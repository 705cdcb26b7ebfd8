import { withScore } from '@golf-community/rules/round/card';
import { holeOn, runningScore, scoreOn } from '@golf-community/rules/round/cardProgress';
import { scoreWarning } from '@golf-community/rules/round/holeScore';
import { lockOn } from '@golf-community/rules/round/roundRights';
import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { holeFacts } from '../../../helpers/Scoring/cardText.helper';
import { draftFor, isPending, savedScore } from '../../../helpers/Scoring/draft.helper';
import useSession from '../../../hooks/Account/useSession';
import useHole from '../../../hooks/Scoring/useHole';
import { useDrafts } from '../../../hooks/Scoring/useScoringState';
import useSteadyHandler from '../../../hooks/Scoring/useSteadyHandler';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { IconButton, Notice } from '../../Common';
import NumberRow from './NumberRow';
import PlayerName from './PlayerName';
import RunningTotal from './RunningTotal';
import StatKeys from './StatKeys';

const ROOM_FOR_A_FOURBALL = 760;

const AROUND_PAR = [-1, 0, 1, 2, 3];

const LOCKS = {
  submitted: 'Locked, as it is submitted for handicap. To unlock it, the player withdraws it on the round summary.',
  corrected: 'The organiser set this score, so only they can change it.',
  disqualified: 'You are disqualified, so someone else marks this card.',
  blocked: 'You can no longer score for this player.',
  round_finished: 'The round is finished, so a link can no longer change a score.',
  event_finished: 'The tournament is finished, so only its organiser can change a score.',
};

/** One player's hole. `unit` is given where their tee is not the one in the banner. */
export default function PlayerScore({ player, error, unit, keepsStats, needsPutts, onKeepStats, onTap }) {
  const { card, place } = useHole();
  const { number } = place;
  const { id, name } = player;
  const tapped = useDrafts((drafts) => draftFor(drafts, player, number));
  const draft = tapped && isPending(tapped, card) ? tapped : undefined;
  const hole = holeOn(player, number);
  const score = draft?.score ?? savedScore(player, number);
  const line = draft ? withScore(player, card.games[0], hole, score) : player;
  const lock = lockOn(card, player, scoreOn(player, number), useSession().user.id);
  const note = error ?? scoreWarning(score) ?? LOCKS[lock];
  const chooseStrokes = useCallback((strokes) => onTap(id, { strokes, pickedUp: false }), [id, onTap]);
  const toggleStats = useSteadyHandler(() => onKeepStats(player, !keepsStats));

  const isShort = useWindowDimensions().height < ROOM_FOR_A_FOURBALL;
  return (
    <View style={[styles.player, isShort && styles.closePlayer]}>
      <View style={styles.playerHead}>
        <PlayerName
          name={name}
          side={player.side}
          team={player.team}
          received={hole.received}
          facts={unit && holeFacts(hole, unit)}
        />
        <RunningTotal name={name} game={card.game} thru={line.thru} points={line.points} {...runningScore(line)} />
        <IconButton
          icon={keepsStats ? 'chevron-up' : 'chart-box-plus-outline'}
          tone="accent"
          label={`${name}’s putts and stats`}
          aria-expanded={keepsStats}
          onPress={toggleStats}
        />
      </View>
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
      {(keepsStats || needsPutts || error) && (
        <StatKeys
          name={name}
          par={hole.par}
          score={score}
          puttsOnly={!keepsStats && !error}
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
    </View>
  );
}
