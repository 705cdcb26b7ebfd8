import { lineOf, takesPart } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ROUTES } from '../../constants/routes.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { confirmIfEarly } from '../../helpers/Tournaments/earlyStart.helper';
import { entryOf } from '../../helpers/Tournaments/tournament.helper';
import { fetchNewFlight } from '../../services/Rounds/rounds.api';
import { keepLostFlight } from '../../services/Scoring/lostFlight.service';
import useSession from '../Account/useSession';
import { ROUND_KEYS } from '../Rounds/useRounds';
import { useKeptRounds } from '../Scoring/useKeptRounds';
import useScorekeeper from '../Scoring/useScorekeeper';

/**
 * Answers `ownFlightIn(event)`: the golfer's `entry`, their flight's `roundId`, and their `line` if that card is on the
 * phone. A flight begun here with no signal counts before the event knows of it.
 */
export function useOwnFlight() {
  const userId = useSession().user.id;
  const { cards } = useKeptRounds();
  return function ownFlightIn(event) {
    const entry = entryOf(event, userId);
    const isOwn = (card) => card.tournamentId === event.id && lineOf(card, userId);
    const card = cards.find(entry?.roundId ? ({ id }) => id === entry.roundId : isOwn);
    return { entry, roundId: entry?.roundId ?? card?.id, line: card && lineOf(card, userId) };
  };
}

/** Answers `scoreFlight(event, roundId, number?)`, which opens hole entry. */
export function useScoreFlight() {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  return async function scoreFlight(event, roundId, number) {
    if (await confirmIfEarly(event, userId))
      navigation.navigate(ROUTES.HOLE_ENTRY, { roundId, ...(number && { number }) });
  };
}

/** Turns a screen that shows a tournament card to the golfer's new one, when they have been moved off it. */
export function useFollowFlight(roundId, { data: card, error }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const isOffCard = error?.status === 404 || Boolean(card?.tournamentId && !takesPart(card, userId));
  const newRoundId = useQuery({
    queryKey: ROUND_KEYS.newFlight(roundId),
    queryFn: () => fetchNewFlight(roundId),
    enabled: isOffCard,
    gcTime: 0,
    meta: { persist: false },
  }).data?.roundId;

  useEffect(() => {
    if (!newRoundId) return;
    showToast('Your flight has changed. Your scores are on this card.');
    navigation.setParams({ roundId: newRoundId });
  }, [navigation, newRoundId]);
}

/** `keep()` makes a round of the golfer's own from a flight that has gone, and opens it. It needs no signal. */
export function useKeepLostFlight(roundId) {
  const navigation = useNavigation();
  const keeper = useScorekeeper();
  const userId = useSession().user.id;
  const [isKeeping, setKeeping] = useState(false);

  async function keep() {
    setKeeping(true);
    try {
      navigation.popTo(ROUTES.HOLE_ENTRY, { roundId: (await keepLostFlight(keeper, roundId, userId)).id });
    } catch (error) {
      showToast(error.message);
      setKeeping(false);
    }
  }

  return { keep, isKeeping };
}
