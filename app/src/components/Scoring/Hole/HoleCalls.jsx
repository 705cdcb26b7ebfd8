import { callsOffered } from '@golf-community/rules/games/calls';
import { GAMES } from '@golf-community/rules/games/games';
import { withScore } from '@golf-community/rules/round/card';
import { holeOn } from '@golf-community/rules/round/cardProgress';
import { useState } from 'react';
import { View } from 'react-native';
import { nameIn } from '../../../helpers/Scoring/cardText.helper';
import { draftFor, isAt } from '../../../helpers/Scoring/draft.helper';
import useHole from '../../../hooks/Scoring/useHole';
import { useDrafts } from '../../../hooks/Scoring/useScoringState';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Button, Sheet } from '../../Common';
import CallChoices from '../../Games/CallChoices';

/** Putts can raise a call before they are saved. Strokes cannot, so tapping one draws nothing here again. */
function useCardWithPutts(entry) {
  const { card, place } = useHole();
  const puttsOf = (draft) => (isAt(draft, card, place) && draft.score.putts ? draft.playerId + draft.score.putts : '');
  if (!useDrafts((drafts) => drafts.map(puttsOf).sort().join(''))) return card;

  const { here } = entry.drafts();
  const asTapped = (player) => {
    const draft = draftFor(here, player, place.number);
    return draft ? withScore(player, card.games[0], holeOn(player, place.number), draft.score) : player;
  };
  return { ...card, players: card.players.map(asTapped) };
}

/** Two games can ask the same question, and then each says which it is. */
const toldApart = (offers, card) =>
  offers.map((offer) => {
    if (!offers.some((other) => other !== offer && other.prompt === offer.prompt)) return offer;
    const { game } = card.games.find(({ id }) => id === offer.gameId);
    return { ...offer, prompt: `${GAMES[game].name}: ${offer.prompt}` };
  });

/** What the games ask on this hole. It sits below the players, so that it moves no score button and never holds up Save. */
export default function HoleCalls({ entry }) {
  const { number, players } = useHole().place;
  const card = useCardWithPutts(entry);
  const [isOpen, setOpen] = useState(false);
  const offers = toldApart(callsOffered(card, number, { nameOf: nameIn(card), players }), card);
  const [asked, others] = [true, false].map((wanted) => offers.filter((offer) => offer.asked === wanted));
  const close = () => setOpen(false);

  return (
    <>
      {asked.length > 0 && (
        <View style={styles.calls}>
          {asked.map((offer) => (
            <CallChoices key={offer.key} roundId={card.id} offer={offer} />
          ))}
        </View>
      )}
      {others.length > 0 && (
        <Button compact kind="quiet" label="Concede, or make a call" onPress={() => setOpen(true)} />
      )}
      {isOpen && (
        <Sheet title={`Calls on hole ${number}`} onClose={close}>
          {others.map((offer) => (
            <CallChoices key={offer.key} roundId={card.id} offer={offer} onCalled={close} />
          ))}
        </Sheet>
      )}
    </>
  );
}
