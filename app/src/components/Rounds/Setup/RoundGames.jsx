import { GAMES } from '@golf-community/rules/games/games';
import { formatName, gamesFor, playsFor } from '@golf-community/rules/games/offers';
import { optionsOf } from '@golf-community/rules/games/options';
import { useState } from 'react';
import { counted } from '../../../helpers/Common/wording.helper';
import { termsText } from '../../../helpers/Games/terms.helper';
import { Chip, ChipRow, ListRow, RowGroup, Sheet } from '../../Common';
import AddSideGame from '../../Games/Setup/AddSideGame';
import OfferList from '../../Games/Setup/OfferList';
import TermsSheet from '../../Games/Setup/TermsSheet';

/** Golfers look for a scramble among the games, so each play is offered too, with the first game that it suits. */
function playsInSides(games, playerCount) {
  const all = games.flatMap((game) => playsFor(game, playerCount).map((offer) => ({ ...offer, game })));
  return all.filter((offer) => offer.play && offer === all.find(({ play }) => play === offer.play));
}

function MainGamePicker({ offers, game, playerCount, onPick, onClose }) {
  const games = [game, ...offers.map((offer) => offer.game)];
  const pick = (offer) => {
    onClose();
    onPick(offer);
  };
  return (
    <Sheet tall title={`Games for ${counted(playerCount, 'player')}`} onClose={onClose}>
      <OfferList title="Usual" offers={offers.filter(({ usual }) => usual)} onPick={pick} />
      <OfferList
        title="With partners"
        offers={playsInSides(playerCount > 2 ? games : games.filter((each) => GAMES[each].field), playerCount)}
        onPick={pick}
      />
      <OfferList title="More games" offers={offers.filter(({ usual }) => !usual)} onPick={pick} />
    </Sheet>
  );
}

function MainGameChoice({ setup: { plan, chooseGame } }) {
  const [isPicking, setPicking] = useState(false);
  const { game, players } = plan.request;
  const offers = gamesFor(players.length);
  const inView = new Set([...offers.filter(({ usual }) => usual).map((offer) => offer.game), game]);
  return (
    <>
      <ChipRow role="radiogroup" aria-label="Game">
        {[...inView].map((each) => (
          <Chip
            key={each}
            role="radio"
            label={GAMES[each].name}
            selected={each === game}
            onPress={() => each !== game && chooseGame({ game: each })}
          />
        ))}
        <Chip opens label="All games" onPress={() => setPicking(true)} />
      </ChipRow>
      {isPicking && (
        <MainGamePicker
          {...{ offers, game }}
          playerCount={players.length}
          onPick={chooseGame}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** The main game and the side games of a round being set up. Each row opens its stake and options. */
export default function RoundGames({ setup }) {
  const [openId, setOpenId] = useState(null);
  const { round } = setup.plan;
  const games = [round.main, ...round.sideGames];
  const opened = games.find(({ id }) => id === openId);
  const hasChoices = (terms) => round.players.length > 1 || terms !== round.main || optionsOf(terms).length > 0;

  return (
    <>
      <MainGameChoice setup={setup} />
      <RowGroup>
        {games.map((terms) => (
          <ListRow
            key={terms.id}
            title={formatName(terms)}
            subtitle={termsText(terms, round)}
            onPress={hasChoices(terms) ? () => setOpenId(terms.id) : undefined}
          />
        ))}
      </RowGroup>
      <AddSideGame round={round} onAdd={setup.agreeGame} />
      {opened && (
        <TermsSheet
          terms={opened}
          round={round}
          onSave={setup.agreeGame}
          onDrop={opened === round.main ? undefined : () => setup.dropGame(opened.id)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
