import { formatToPar } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { ROUTES } from '../../../constants/routes.constants';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import useStanding from '../../../hooks/Games/useStanding';
import useHole from '../../../hooks/Scoring/useHole';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Icon, Tappable, Text } from '../../Common';

function ownSummary(card, { thru, playingHandicap, netToPar }) {
  const showsNet = GAMES[card.game].grossAndNet && thru > 0 && playingHandicap !== 0 && netToPar !== null;
  return {
    headline: dotted([`Thru ${thru}`, showsNet && `Net ${formatToPar(netToPar)}`]),
    detail: !card.tournamentId && `${card.order.length - thru} to play`,
  };
}

function routeFrom({ id: roundId, tournamentId, games }, summary) {
  if (tournamentId) return [ROUTES.LEADERBOARD, { tournamentId }];
  return [summary || games.length > 1 ? ROUTES.ROUND_GAMES : ROUTES.FULL_CARD, { roundId }];
}

/** How the main game stands, or how the golfer does where there is none. It opens every game, or an event's board. */
export default function StandingBar({ onOpen }) {
  const { card, lead } = useHole();
  const { summary } = useStanding(card);
  const { headline, detail: ofMainGame } = summary ?? ownSummary(card, lead);
  const sideGames = card.tournamentId ? 0 : card.games.length - 1;
  const detail = dotted([
    ofMainGame,
    sideGames > 0 && `+${counted(sideGames, 'game')}`,
    card.tournamentId && 'Leaderboard',
  ]);
  const text = { numberOfLines: 3, maxFontSizeMultiplier: 1.3 };
  return (
    <Tappable
      label={`${headline}. ${detail}`}
      onPress={() => onOpen(...routeFrom(card, summary))}
      style={[layout.row, styles.standing]}
    >
      <Text variant="label" tone="onDark" fill {...text}>
        {headline}
      </Text>
      <Text variant="caption" tone="onDarkSecond" style={styles.standingDetail} {...text}>
        {detail}
      </Text>
      <Icon name="chevron-right" size={18} tone="onDarkSecond" />
    </Tappable>
  );
}
