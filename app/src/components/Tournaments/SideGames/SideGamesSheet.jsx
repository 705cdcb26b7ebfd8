import { GAMES } from '@golf-community/rules/games/games';
import { optionsOf } from '@golf-community/rules/games/options';
import { GAMES_ACROSS_FIELD, sideGameProblem, withUsualOptions } from '@golf-community/rules/tournaments/sideGames';
import { eventHoles } from '@golf-community/rules/tournaments/tournament';
import { useState } from 'react';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { Button, Notice, Panel, Sheet, SwitchRow } from '../../Common';
import GameOptions from '../../Games/Setup/GameOptions';

/** `terms` are undefined while the game is off. */
function SideGameChoice({ event, game, terms, onChange }) {
  const { name, acrossField } = GAMES[game];
  const problem = terms && sideGameProblem(event, terms);
  const setOption = (option, value) => onChange({ game, options: { ...terms.options, [option]: value } });
  return (
    <Panel>
      <SwitchRow
        label={name}
        hint={acrossField.rule}
        value={Boolean(terms)}
        onChange={(isOn) => onChange(isOn ? withUsualOptions({ game }) : undefined)}
      />
      {terms ? (
        <GameOptions
          form={{ terms, options: optionsOf(terms), setOption }}
          holeNumbers={eventHoles(event).map(({ number }) => number)}
        />
      ) : null}
      {problem ? <Notice tint="warning" message={problem} /> : null}
    </Panel>
  );
}

export default function SideGamesSheet({ event, onClose }) {
  const [chosen, setChosen] = useState(() =>
    Object.fromEntries(event.sideGames?.map((terms) => [terms.game, terms]) ?? []),
  );
  const save = useTournamentWrite('change', event.id, { onSuccess: onClose });
  const sideGames = GAMES_ACROSS_FIELD.flatMap((game) => chosen[game] ?? []);
  const isPlayable = sideGames.every((terms) => !sideGameProblem(event, terms));
  return (
    <Sheet
      title="Across the whole field"
      onClose={onClose}
      footer={
        <Button
          label="Save side games"
          busy={save.isPending}
          disabled={!isPlayable}
          onPress={() => save.mutate({ sideGames })}
        />
      }
    >
      {GAMES_ACROSS_FIELD.map((game) => (
        <SideGameChoice
          key={game}
          {...{ event, game }}
          terms={chosen[game]}
          onChange={(terms) => setChosen({ ...chosen, [game]: terms })}
        />
      ))}
    </Sheet>
  );
}
