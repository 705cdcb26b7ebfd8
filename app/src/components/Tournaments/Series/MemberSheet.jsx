import { memberFormSchema } from '@golf-community/rules/schemas/series';
import { useState } from 'react';
import { confirm } from '../../../helpers/Device/confirm.helper';
import { handicapAsTyped } from '../../../helpers/Handicap/handicapText.helper';
import useSession from '../../../hooks/Account/useSession';
import { useFriends } from '../../../hooks/Circle/useFriends';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { useSeriesWrite } from '../../../hooks/Tournaments/useSeries';
import { Button } from '../../Common';
import { FormField, FormSheet, PickerField } from '../../Common/Form';
import HandicapField from '../../Handicap/HandicapField';

export default function MemberSheet({ series, member, onClose }) {
  const { user } = useSession();
  const { friends } = useFriends();
  const { id: memberId, name, team, declaredIndex } = member;
  const form = useSchemaForm(memberFormSchema, { name, team, declaredIndex: handicapAsTyped(declaredIndex) });
  const [accountId, setAccountId] = useState(null);
  const change = useSeriesWrite('changeMember', series.id);
  const remove = useSeriesWrite('removeMember', series.id, { onSuccess: onClose });
  const isTyped = !member.userId && !member.hasLeft;
  const teams = series.options.teams.map((each) => ({ value: each.name, label: each.name }));
  const accounts = [user, ...friends]
    .filter(({ id }) => !series.members.some(({ userId }) => userId === id))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

  async function askToRemove() {
    const message = 'They come off the standings. Cards that they have played stay in those rounds.';
    if (await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', destructive: true }))
      remove.mutate(memberId);
  }
  const save = (values) => change.mutateAsync({ ...values, memberId, userId: accountId ?? undefined });

  return (
    <FormSheet title={name} form={form} saveLabel="Save" onSave={save} onClose={onClose}>
      {isTyped && <FormField form={form} name="name" label="Name" autoCapitalize="words" maxLength={60} />}
      <FormField
        form={form}
        name="declaredIndex"
        as={HandicapField}
        hint={`For rounds that they have yet to start.${member.userId ? ' Leave it blank to use their own index.' : ''}`}
      />
      {teams.length > 0 && <FormField form={form} name="team" as={PickerField} label="Team" options={teams} />}
      {isTyped && accounts.length > 0 && (
        <PickerField
          label="Account"
          hint="Gives this name and its cards to you or a friend, for good"
          options={[{ value: null, label: 'None' }, ...accounts]}
          value={accountId}
          onChange={setAccountId}
        />
      )}
      <Button kind="quietDanger" label="Remove from the series" busy={remove.isPending} onPress={askToRemove} />
    </FormSheet>
  );
}
