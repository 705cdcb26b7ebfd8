import { cardNumbersOf, holeInPlay, ownCardNumber } from '@golf-community/rules/round/cardProgress';
import { lineOf, markersLine, mayScoreFor } from '@golf-community/rules/round/roundRights';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import HoleContext from '../context/Hole.context';
import useSession from '../hooks/Account/useSession';
import { useScoringState, useScoringStateField } from '../hooks/Scoring/useScoringState';

/**
 * The hole and the card in view. Both are stored as soon as they are known, so that another phone's scores never move
 * them and a restart comes back to them.
 */
function useHolePlace(card) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const userId = useSession().user.id;
  const scoringState = useScoringState();
  const noted = {
    number: useScoringStateField(card.id, 'number'),
    cardNumber: useScoringStateField(card.id, 'cardNumber'),
  };

  const cardNumbers = cardNumbersOf(card.players.filter((player) => mayScoreFor(card, player, userId)));
  const cardNumber =
    [params.card, noted.cardNumber].find((n) => cardNumbers.includes(n)) ?? ownCardNumber(card, userId);
  const playersOn = (wanted) => card.players.filter((player) => player.card === wanted);
  const players = playersOn(cardNumber);
  const number = [params.number, noted.number].find((n) => card.order.includes(n)) ?? holeInPlay(card, players, userId);

  useEffect(() => {
    scoringState.write(card.id, { number, cardNumber, isOpen: true });
    if (params.number || params.card) navigation.setParams({ number: undefined, card: undefined });
    // Later moves are written by whatever makes them.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [params.number, params.card]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => scoringState.write(card.id, { isOpen: false, lastSave: null })),
    [navigation, scoringState, card.id],
  );

  const placeOn = (wanted) => ({ cardNumber: wanted, number: holeInPlay(card, playersOn(wanted), userId) });
  const holeAt = (step) => card.order[card.order.indexOf(number) + step];
  return { number, previous: holeAt(-1), next: holeAt(1), players, cardNumber, cardNumbers, placeOn };
}

/** Carries a new hole or Card past hole entry's frame, to just the parts that show it. */
export default function HoleProvider({ card, children }) {
  const place = useHolePlace(card);
  const userId = useSession().user.id;
  const lead = lineOf(place, userId) ?? markersLine({ ...card, players: place.players }, userId) ?? place.players[0];
  const lastSave = useScoringStateField(card.id, 'lastSave');
  return <HoleContext value={{ card, place, lead, lastSave }}>{children}</HoleContext>;
}
