import { formatHandicap } from '@golf-community/rules/common/format';
import { guestSchema } from '@golf-community/rules/schemas/guest';
import { confirmDiscard } from '../../hooks/Common/useDiscardWarning';
import useSchemaForm from '../../hooks/Common/useSchemaForm';
import { Button, Sheet } from '../Common';
import { FormField } from '../Common/Form';
import HandicapField from '../Handicap/HandicapField';

/** What was typed for a player: a guest's name, and the handicap of anyone with no index. */
export default function PlayerDetailsSheet({ player, onChange, onClose }) {
  const { name, userId, index, declaredIndex } = player;
  const form = useSchemaForm(userId ? guestSchema.omit({ guestName: true }) : guestSchema, {
    guestName: name,
    declaredIndex: declaredIndex === null ? '' : formatHandicap(declaredIndex),
  });
  const { isDirty } = form.formState;
  const save = form.handleSubmit(async (changes) => (await onChange(changes)) && onClose());
  const close = async () => (!isDirty || (await confirmDiscard())) && onClose();

  return (
    <Sheet title={name} onClose={close} footer={<Button label="Save" onPress={save} />}>
      {!userId && <FormField form={form} name="guestName" label="Guest’s name" autoCapitalize="words" maxLength={60} />}
      {index === null && <FormField form={form} name="declaredIndex" as={HandicapField} onSubmitEditing={save} />}
    </Sheet>
  );
}
