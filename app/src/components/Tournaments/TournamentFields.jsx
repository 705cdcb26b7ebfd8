import { isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { useWatch } from 'react-hook-form';
import { teeOption } from '../../helpers/Tournaments/tournament.helper';
import { Notice } from '../Common';
import { DateField, FormField, PickerField } from '../Common/Form';
import DivisionsField from './DivisionsField';
import FormatFields from './FormatFields';

/** `children` come after the date. Once `isUnderWay`, nothing that changes anyone's strokes is offered. */
export default function TournamentFields({ form, tees, formats, isUnderWay, children }) {
  const format = useWatch({ control: form.control, name: 'format' });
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
          <FormatFields form={form} formats={formats} />
        </>
      )}
      {!isMatchPlay({ format }) && <DivisionsField form={form} />}
    </>
  );
}
