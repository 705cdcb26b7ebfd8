import { cardNumbersOf, holeInPlay, ownCardNumber } from '@golf-community/rules/round/cardProgress';
import { mayScoreFor } from '@golf-community/rules/round/roundRights';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import useSession from '../Account/useSession';
import usePencil, { usePencilled } from './useScoringState';

/**
 * The hole and the card in view. Both are stored as soon as they are known, so that another phone's scores never move
 * them and a restart comes back to them.
 */
export default function useHolePlace(card) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const userId = useSession().user.id;
  const pencil = usePencil();
  const noted = { number: usePencilled(card.id, 'number'), card: usePencilled(card.id, 'cardNumber') };

  const cardNumbers = cardNumbersOf(card.players.filter((player) => mayScoreFor(card, player, userId)));
  const cardNumber = [params.card, noted.card].find((n) => cardNumbers.includes(n)) ?? ownCardNumber(card, userId);
  const playersOn = (wanted) => card.players.filter((player) => player.card === wanted);
  const players = playersOn(cardNumber);
  const number = [params.number, noted.number].find((n) => card.order.includes(n)) ?? holeInPlay(card, players, userId);

  useEffect(() => {
    pencil.write(card.id, { number, cardNumber, isOpen: true });
    if (params.number || params.card) navigation.setParams({ number: undefined, card: undefined });
    // Later moves are written by whatever makes them.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [params.number, params.card]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => pencil.write(card.id, { isOpen: false, lastSave: null })),
    [navigation, pencil, card.id],
  );

  const placeOn = (wanted) => ({ cardNumber: wanted, number: holeInPlay(card, playersOn(wanted), userId) });
  const holeAt = (step) => card.order[card.order.indexOf(number) + step];
  return { number, previous: holeAt(-1), next: holeAt(1), players, cardNumber, cardNumbers, placeOn };
}
