import { MAX_SIDE_GAMES } from '@golf-community/rules/games/terms';
import { useState } from 'react';
import { counted } from '../../../helpers/Common/wording.helper';
import { playingIds, sideGameOffers } from '../../../helpers/Games/terms.helper';
import { Button, Empty, Sheet } from '../../Common';
import { WhoPlays } from './GamePlayers';
import OfferList from './OfferList';
import TermsSheet from './TermsSheet';

function SideGamePicker({ round, onPick, onClose }) {
  const [playerIds, setPlayerIds] = useState(playingIds(round));
  const offers = sideGameOffers(playerIds, round);
  const pick = ({ terms }) => onPick(terms);
  return (
    <Sheet tall title="Add a side game" onClose={onClose}>
      <WhoPlays round={round} playerIds={playerIds} onChange={setPlayerIds} />
      <OfferList
        title={`Usual for ${counted(playerIds.length, 'player')}`}
        offers={offers.filter(({ usual }) => usual)}
        onPick={pick}
      />
      <OfferList title="More games" offers={offers.filter(({ usual }) => !usual)} onPick={pick} />
      {offers.length === 0 && <Empty icon="account-multiple-outline" title="Tick more players" />}
    </Sheet>
  );
}

/** A button that leads to who plays, which game and then its terms. `onAdd` is a TermsSheet's `onSave`. */
export default function AddSideGame({ round, onAdd }) {
  const [step, setStep] = useState(null);
  const close = () => setStep(null);
  if (playingIds(round).length < 2 || round.sideGames.length >= MAX_SIDE_GAMES) return null;
  return (
    <>
      <Button compact kind="secondary" icon="plus" label="Add a side game" onPress={() => setStep({})} />
      {step && !step.terms && <SideGamePicker round={round} onPick={(terms) => setStep({ terms })} onClose={close} />}
      {step?.terms && (
        <TermsSheet terms={step.terms} round={round} saveLabel="Add game" onSave={onAdd} onClose={close} />
      )}
    </>
  );
}
