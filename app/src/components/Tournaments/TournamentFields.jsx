import { GAMES } from '@golf-community/rules/games/games';
import { useWatch } from 'react-hook-form';
import { ALLOWANCES } from '../../constants/rounds.constants';
import { teeOption } from '../../helpers/Tournaments/tournament.helper';
import { Notice } from '../Common';
import { DateField, Field, FormField, PickerField } from '../Common/Form';
import GameChoice from '../Games/GameChoice';
import DivisionsField from './DivisionsField';

const FormatField = ({ value, onChange }) => (
  <Field label="Format" hint={GAMES[value].field?.ranking}>
    <GameChoice label="Format" mode="tournament" value={value} onChange={onChange} />
  </Field>
);

/** `children` come after the date. Once `isUnderWay`, nothing that changes anyone's strokes is offered. */
export default function TournamentFields({ form, tees, isUnderWay, refusal, children }) {
  const allowance = useWatch({ control: form.control, name: 'allowance' });
  const allowances = [...new Set([...ALLOWANCES, allowance])].map((value) => ({ value, label: `${value}%` }));
  return (
    <>
      <FormField form={form} name="name" label="Name" autoCapitalize="words" maxLength={80} />
      <FormField form={form} name="date" as={DateField} label="Date" />
      {children}
      {isUnderWay ? (
        <Notice message="Play has started, so the tee, format and allowance are fixed." />
      ) : (
        <>
          {tees.length > 0 && (
            <FormField form={form} name="teeSetId" as={PickerField} label="Tee" options={tees.map(teeOption)} />
          )}
          <FormField form={form} name="format" as={FormatField} />
          <FormField form={form} name="allowance" as={PickerField} label="Handicap allowance" options={allowances} />
        </>
      )}
      <DivisionsField form={form} />
      {refusal ? <Notice tint="bad" message={refusal.message} /> : null}
    </>
  );
}
