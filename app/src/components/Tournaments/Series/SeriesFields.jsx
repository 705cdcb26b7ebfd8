import { TEAM_COLOURS } from '@golf-community/rules/series/series';
import { useWatch } from 'react-hook-form';
import { SERIES_KINDS } from '../../../constants/series.constants';
import { capitalised } from '../../../helpers/Common/wording.helper';
import { useGroups } from '../../../hooks/Circle/useGroups';
import { Panel, SwitchRow } from '../../Common';
import { FormField, PickerField, TextField } from '../../Common/Form';

const USUAL_CUT = { afterRound: 2, top: 20, within: null };
const COLOURS = TEAM_COLOURS.map((colour) => ({ value: colour, label: capitalised(colour) }));
const AWARDS = [
  { value: 'place', label: 'Points by place', hint: 'From a table, whatever the format' },
  { value: 'points', label: 'Stableford points', hint: 'The points on each card' },
];
const TIES = [
  { value: 'share', label: 'Share their places’ points' },
  { value: 'higher', label: 'Each take the higher place’s points' },
];

/** A series' options as its form holds them. A cup's form always has two teams. */
export function typedOptions(scoring, options) {
  const spare = TEAM_COLOURS.map((colour) => ({ name: capitalised(colour), colour })).filter(
    (team) => !options.teams.some(({ name, colour }) => name === team.name || colour === team.colour),
  );
  const teams = scoring === 'cup' ? [...options.teams, ...spare].slice(0, 2) : [];
  return { ...options, teams, table: options.table.join(', ') };
}

function CountField({ value, onChange, ...field }) {
  function change(text) {
    const digits = text.replace(/\D/g, '');
    onChange(digits ? Number(digits) : null);
  }
  return <TextField {...field} inputMode="numeric" maxLength={3} value={String(value ?? '')} onChange={change} />;
}

const Option = ({ name, ...field }) => <FormField name={`options.${name}`} {...field} />;

const Net = ({ form, hint = 'Stroke play counts after handicap. Stableford always does.' }) => (
  <Option form={form} name="net" as={SwitchRow} label="Net scores" hint={hint} />
);

const Best = ({ form, label }) => (
  <Option
    form={form}
    name="best"
    as={CountField}
    label={label}
    hint="Each player’s best. Leave it blank to count them all."
  />
);

function TotalFields({ form }) {
  const cut = useWatch({ control: form.control, name: 'options.cut' });
  const setCut = (next) =>
    form.setValue('options.cut', next, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  const cutField = (name, label, hint) => (
    <CountField
      {...{ label, hint }}
      error={form.formState.errors.options?.cut?.[name]?.message}
      value={cut[name]}
      onChange={(value) => setCut({ ...cut, [name]: value })}
    />
  );
  return (
    <>
      <Net form={form} />
      <Option
        form={form}
        name="fixedIndexes"
        as={SwitchRow}
        label="Fix handicaps"
        hint="An index that moves between rounds does not count"
      />
      <SwitchRow label="Make a cut" value={Boolean(cut)} onChange={(on) => setCut(on ? USUAL_CUT : null)} />
      {cut ? (
        <Panel>
          {cutField('afterRound', 'After round')}
          {cutField('top', 'Players who go on', 'With anyone level with the last of them')}
          {cutField('within', 'And anyone this close to the lead', 'Optional')}
        </Panel>
      ) : null}
      <Best form={form} label="Rounds that count" />
    </>
  );
}

function CupFields({ form }) {
  const teams = useWatch({ control: form.control, name: 'options.teams' });
  const holders = [{ value: null, label: 'Nobody' }, ...teams.map(({ name }, at) => ({ value: at, label: name }))];
  return (
    <>
      {['First team', 'Second team'].map((label, at) => (
        <Panel key={label}>
          <Option form={form} name={`teams.${at}.name`} label={label} autoCapitalize="words" maxLength={60} />
          <Option
            form={form}
            name={`teams.${at}.colour`}
            as={PickerField}
            label={`${label}’s colour`}
            options={COLOURS}
          />
        </Panel>
      ))}
      <Option
        form={form}
        name="nassau"
        as={SwitchRow}
        label="Points for front, back and 18"
        hint="An 18-hole match is worth three points"
      />
      <Option
        form={form}
        name="plannedPoints"
        as={CountField}
        label="Points to play for"
        hint="Optional. With it, the cup is won as soon as a team cannot be caught."
      />
      <Option
        form={form}
        name="holder"
        as={PickerField}
        label="Holder"
        hint="Keeps the cup on a tie"
        options={holders}
      />
    </>
  );
}

function MeritFields({ form }) {
  const award = useWatch({ control: form.control, name: 'options.award' });
  return (
    <>
      <Option form={form} name="award" as={PickerField} label="Each event gives" options={AWARDS} />
      {award === 'place' || form.formState.errors.options?.table ? (
        <>
          <Option form={form} name="table" label="Points, from first place down" />
          <Option form={form} name="ties" as={PickerField} label="Level players" options={TIES} />
          <Net form={form} />
        </>
      ) : null}
      <Best form={form} label="Events that count" />
    </>
  );
}

const EclecticFields = ({ form }) => <Net form={form} hint="Each hole counts after the strokes received that day" />;

const OPTION_FIELDS = { total: TotalFields, cup: CupFields, merit: MeritFields, eclectic: EclecticFields };

export default function SeriesFields({ form, scoring }) {
  const groups = useGroups(false, '').items.map(({ id, name }) => ({ value: id, label: name }));
  const OptionFields = OPTION_FIELDS[scoring];
  return (
    <>
      <FormField
        form={form}
        name="name"
        label="Name"
        placeholder={SERIES_KINDS[scoring].example}
        autoCapitalize="words"
        maxLength={80}
      />
      <OptionFields form={form} />
      {groups.length > 0 && (
        <FormField
          form={form}
          name="groupId"
          as={PickerField}
          label="Show it in a group"
          hint="Its members can follow the standings"
          options={[{ value: null, label: 'No group' }, ...groups]}
        />
      )}
    </>
  );
}
