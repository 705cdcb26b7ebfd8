import { givesStrokes, usualAllowance } from '@golf-community/rules/games/setup';
import { useState } from 'react';
import { allowanceOptions } from '../../../helpers/Rounds/roundText.helper';
import styles from '../../../styles/Games/terms.styles';
import { Chip, ChipChoice, ChipRow, Icon, ListRow, Stepper, SwitchRow } from '../../Common';
import { Field, PickerField, TextField } from '../../Common/Form';

function ChoiceOption({ label, choices, value, onChange }) {
  return (
    <Field label={label}>
      <ChipChoice label={label} options={choices} value={value} onChange={onChange} />
    </Field>
  );
}

function HolesOption({ label, usualText, value, holeNumbers, onChange }) {
  const isChosen = (number) => value?.includes(number) ?? false;
  function toggle(toggled) {
    const numbers = holeNumbers.filter((number) => isChosen(number) !== (number === toggled));
    onChange(numbers.length > 0 ? numbers : null);
  }
  return (
    <Field label={label}>
      <ChipRow role="group" aria-label={label}>
        <Chip label={usualText} selected={value === null} onPress={() => onChange(null)} />
        {holeNumbers.map((number) => (
          <Chip
            key={number}
            label={String(number)}
            aria-label={`Hole ${number}`}
            selected={isChosen(number)}
            onPress={() => toggle(number)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

function TableOption({ label, rows, min, max, value, onChange }) {
  return (
    <Field label={label}>
      {rows.map((row) => (
        <Stepper
          key={row.key}
          {...{ min, max }}
          label={row.label}
          value={value[row.key]}
          onChange={(figure) => onChange({ ...value, [row.key]: figure })}
        />
      ))}
    </Field>
  );
}

const StakeOption = ({ label, name, form }) => (
  <TextField label={label} placeholder="The same" {...form.amountField(name)} />
);

const CONTROLS = {
  switch: SwitchRow,
  number: Stepper,
  choice: ChoiceOption,
  holes: HolesOption,
  table: TableOption,
  stake: StakeOption,
};

function Allowance({ form: { terms, change } }) {
  const usual = usualAllowance(terms);
  return (
    <PickerField
      label="Allowance"
      options={allowanceOptions(usual, terms.allowance ?? usual)}
      value={terms.allowance ?? usual}
      onChange={(allowance) => change({ allowance: allowance === usual ? undefined : allowance })}
    />
  );
}

/** Folded away, since each starts on what most golfers play. */
export default function GameOptions({ form, holeNumbers, hasAllowance }) {
  const [isOpen, setOpen] = useState(false);
  const showsAllowance = hasAllowance && givesStrokes(form.terms);
  const labels = [...form.options.map(({ label }) => label), ...(showsAllowance ? ['Allowance'] : [])];
  if (labels.length === 0) return null;

  const control = (option) => {
    const Control = CONTROLS[option.kind];
    const onChange = (value) => form.setOption(option.name, value);
    return <Control key={option.name} {...option} {...{ form, holeNumbers, onChange }} />;
  };
  return (
    <>
      <ListRow
        title="Options"
        subtitle={isOpen ? null : labels.join(' · ')}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="edge" />}
        onPress={() => setOpen(!isOpen)}
        style={styles.fold}
      />
      {isOpen && form.options.map(control)}
      {isOpen && showsAllowance && <Allowance form={form} />}
    </>
  );
}
