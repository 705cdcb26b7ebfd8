import { GAMES, GAMES_BY_MODE, PLAYS } from '@golf-community/rules/games/games';
import { optionsOf } from '@golf-community/rules/games/options';
import { usualAllowance } from '@golf-community/rules/games/setup';
import { eventSetup, isMatchPlay, teamPlaysFor, teamSizesFor } from '@golf-community/rules/tournaments/eventFormat';
import { useWatch } from 'react-hook-form';
import { allowanceOptions } from '../../helpers/Rounds/roundText.helper';
import { ChipChoice, Stepper } from '../Common';
import { Field, PickerField } from '../Common/Form';
import GameOptions from '../Games/Setup/GameOptions';

const FIELDS = ['format', 'play', 'teamSize', 'options', 'allowance'];

const formatOptions = (formats = GAMES_BY_MODE.tournament) =>
  formats.map((format) => ({ value: format, label: GAMES[format].name }));

const playOptions = (format) => [
  { value: null, label: isMatchPlay({ format }) ? 'Singles' : 'Individuals' },
  ...teamPlaysFor(format).map((play) => ({ value: play, label: PLAYS[play].name, hint: PLAYS[play].rule })),
];

/** A format as most would play it. */
export function usualTerms(format, wantedPlay = null) {
  const play = teamPlaysFor(format).includes(wantedPlay) ? wantedPlay : null;
  const sizes = teamSizesFor({ format, play });
  return { format, play, teamSize: sizes.at(PLAYS[play]?.mostOnSide ? -1 : 0), options: {}, allowance: null };
}

/** A form's `format`, `play`, `teamSize`, `options` and `allowance`, which is null while it is the usual one. */
export default function FormatFields({ form, formats }) {
  const [format, play = null, teamSize, options, allowance] = useWatch({ control: form.control, name: FIELDS });
  const setup = eventSetup({ format, play, teamSize, options });
  const sizes = teamSizesFor({ format, play });
  const usual = usualAllowance(setup);

  function change(values) {
    for (const [name, value] of Object.entries(values)) form.setValue(name, value, { shouldDirty: true });
  }
  function changeFormat(next) {
    const terms = usualTerms(next, play);
    change(teamSizesFor(terms).includes(teamSize) ? { ...terms, teamSize } : terms);
  }
  const setOption = (name, value) => change({ options: { ...options, [name]: value } });

  return (
    <>
      {formats?.length !== 1 && (
        <Field label="Format" hint={GAMES[format].field?.ranking ?? 'Each flight is one match, worth a point'}>
          <ChipChoice scroll label="Format" options={formatOptions(formats)} value={format} onChange={changeFormat} />
        </Field>
      )}
      <PickerField
        label="Played as"
        hint={PLAYS[play]?.rule}
        options={playOptions(format)}
        value={play}
        onChange={(next) => next !== play && change(usualTerms(format, next))}
      />
      {sizes.length > 1 && (
        <Stepper
          label="Players in a team"
          min={sizes[0]}
          max={sizes.at(-1)}
          value={teamSize}
          onChange={(size) => change({ teamSize: size, options: {} })}
        />
      )}
      <GameOptions form={{ terms: setup, options: optionsOf(setup), setOption }} />
      <PickerField
        label="Handicap allowance"
        hint={PLAYS[play]?.handicapRule}
        options={allowanceOptions(usual, allowance ?? usual)}
        value={allowance ?? usual}
        onChange={(chosen) => change({ allowance: chosen === usual ? null : chosen })}
      />
    </>
  );
}
