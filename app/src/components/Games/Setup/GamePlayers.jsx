import { GAMES, playOf } from '@golf-community/rules/games/games';
import { playsFor, usualSides } from '@golf-community/rules/games/offers';
import { SIDE_LETTERS } from '@golf-community/rules/games/sides';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { useState } from 'react';
import { sideGameAmong, sidePlays, startingSides } from '../../../helpers/Games/terms.helper';
import { nameIn } from '../../../helpers/Scoring/cardText.helper';
import { Chip, ChipChoice, ChipRow, IconButton, Row, Stack, Text } from '../../Common';
import { Field, PickerField } from '../../Common/Form';

/** Ticks players one by one, or else each of `sides` whole. Someone who has left is listed only if already playing. */
export function WhoPlays({ round, sides, playerIds, onChange }) {
  const [listed] = useState(() => round.players.filter(({ id, retired }) => !retired || playerIds.includes(id)));
  const choices = sides ?? listed.map(({ id }) => [id]);
  const isIn = (ids) => ids.some((id) => playerIds.includes(id));
  const toggle = (toggled) => onChange(choices.filter((ids) => isIn(ids) !== (ids === toggled)).flat());
  if (choices.length <= 2 && choices.every(isIn)) return null;
  return (
    <Field label="Who plays">
      <ChipRow role="group" aria-label="Who plays">
        {choices.map((ids) => (
          <Chip
            key={ids[0]}
            label={ids.map(nameIn(round)).join(' & ')}
            selected={isIn(ids)}
            onPress={() => toggle(ids)}
          />
        ))}
        {choices.length > PLAYERS_ON_A_CARD && <Chip icon="close" label="Clear" onPress={() => onChange([])} />}
      </ChipRow>
    </Field>
  );
}

/** A side that is emptied on the way to another pairing keeps its letter, so that nobody else's changes. */
function Sides({ round, sides, onChange }) {
  const [lettered, setLettered] = useState(sides);
  const players = round.players.filter(({ id }) => sides.flat().includes(id));
  const sideCount = Math.max(2, lettered.length, Math.min(sides.length + 1, Math.ceil(players.length / 2)));
  const letters = SIDE_LETTERS.slice(0, sideCount);
  const Line = sideCount > 3 ? Stack : Row;

  function move(id, to) {
    const moved = letters.map((_, at) => [
      ...(lettered[at] ?? []).filter((other) => other !== id),
      ...(at === to ? [id] : []),
    ]);
    setLettered(moved);
    onChange(moved.filter((side) => side.length > 0));
  }

  return (
    <Field label="Sides">
      <Stack gap="none">
        {players.map(({ id, name }) => (
          <Line key={id}>
            <Text fill={Line === Row}>{name}</Text>
            <ChipChoice
              label={`${name}’s side`}
              options={letters.map((label, value) => ({ value, label, 'aria-label': `${name}, side ${label}` }))}
              value={lettered.findIndex((side) => side.includes(id))}
              onChange={(to) => move(id, to)}
            />
          </Line>
        ))}
      </Stack>
    </Field>
  );
}

function OrderOfPlay({ round, sides, onChange }) {
  const moveUp = (at) => onChange([...sides.slice(0, at - 1), sides[at], sides[at - 1], ...sides.slice(at + 1)]);
  return (
    <Field label="Order of play">
      <Stack gap="none">
        {sides.map(([id], at) => (
          <Row key={id}>
            <Text fill>{`${at + 1}. ${nameIn(round)(id)}`}</Text>
            <IconButton
              icon="arrow-up"
              label={`Move ${nameIn(round)(id)} up`}
              disabled={at === 0}
              onPress={() => moveUp(at)}
            />
          </Row>
        ))}
      </Stack>
    </Field>
  );
}

/** Who is in a game, how a side scores, and who is with whom. Everyone is in the main game. */
export default function GamePlayers({ form: { terms, change }, round, isMain }) {
  const { game, play, sides } = terms;
  const playerIds = round.players.map(({ id }) => id).filter((id) => sides.flat().includes(id));
  const plays = isMain ? playsFor(game, playerIds.length) : sidePlays(game, playerIds.length, round);
  const hasRoundSides = !isMain && playOf(terms).oneBall;
  const setSides = (to) => change({ sides: to });

  function choosePlay(to) {
    const format = { game, play: to };
    const usual = isMain ? usualSides(format, playerIds) : startingSides(format, playerIds, round);
    change({ play: to, options: {}, sides: usual });
  }

  return (
    <>
      {!isMain && (
        <WhoPlays
          round={round}
          sides={hasRoundSides ? round.main.sides : null}
          playerIds={playerIds}
          onChange={(ids) => change(sideGameAmong(terms, ids, round))}
        />
      )}
      {plays.length > 1 && (
        <PickerField
          label="Played as"
          hint={play && playOf(terms).rule}
          options={plays.map((offer) => ({ value: offer.play, label: offer.name, hint: offer.rule }))}
          value={play}
          onChange={(to) => to !== play && choosePlay(to)}
        />
      )}
      {play && !hasRoundSides && playerIds.length > 2 && (
        <Sides key={[play, ...playerIds].join()} round={round} sides={sides} onChange={setSides} />
      )}
      {GAMES[game].takesTurns && <OrderOfPlay round={round} sides={sides} onChange={setSides} />}
    </>
  );
}
