import { NINE_RATING_FIELDS, NINES } from '@golf-community/rules/courses/tees';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Text, Tiles } from '../../Common';
import { FormField } from '../../Common/Form';

const NAMES = { front: 'Front nine', back: 'Back nine' };

/** Each nine's own rating, in a `useTeeForm`. Few cards print them, so they wait behind a button. */
export default function NineRatingFields({ form }) {
  const holeCount = useWatch({ control: form.control, name: 'holeCount' });
  const [isOpen, setOpen] = useState(() => form.getValues(NINE_RATING_FIELDS).some(Boolean));
  if (holeCount !== 18) return null;
  if (!isOpen) return <Button compact kind="quiet" label="Rate each nine" onPress={() => setOpen(true)} />;

  return (
    <>
      {NINES.map((nine) => (
        <Tiles key={nine} gap="md">
          <FormField
            form={form}
            name={`${nine}Rating`}
            label={`${NAMES[nine]} rating`}
            inputMode="decimal"
            maxLength={4}
          />
          <FormField
            form={form}
            name={`${nine}Slope`}
            label={`${NAMES[nine]} slope`}
            inputMode="numeric"
            maxLength={3}
          />
        </Tiles>
      ))}
      <Text variant="small" tone="third">
        A nine left blank takes half the tee’s rating.
      </Text>
    </>
  );
}
