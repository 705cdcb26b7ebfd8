import { seriesFormSchema } from '@golf-community/rules/schemas/series';
import { useNavigation } from '@react-navigation/native';
import { Button, Empty, Notice, Page } from '../../components/Common';
import { FormField, PickerField } from '../../components/Common/Form';
import Awaiting from '../../components/Tournaments/Awaiting';
import SeriesFields, { typedOptions } from '../../components/Tournaments/Series/SeriesFields';
import { ROUTES } from '../../constants/routes.constants';
import { confirm } from '../../helpers/Device/confirm.helper';
import useSession from '../../hooks/Account/useSession';
import { useFriends } from '../../hooks/Circle/useFriends';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useSeries, useSeriesWrite } from '../../hooks/Tournaments/useSeries';

function SecondOrganiserField({ form, series }) {
  const names = new Map([
    [series.secondOrganiserId, series.secondOrganiserName],
    [null, 'Nobody'],
    ...series.members.filter(({ userId }) => userId).map(({ userId, name }) => [userId, name]),
    ...useFriends().friends.map(({ id, displayName }) => [id, displayName]),
  ]);
  names.delete(series.organiserId);
  return (
    <FormField
      form={form}
      name="secondOrganiserId"
      as={PickerField}
      label="Second organiser"
      hint="A friend, or a player with an account. They can run the series and every round."
      options={[...names].map(([value, label]) => ({ value, label }))}
    />
  );
}

function EditPage({ series }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { name, scoring, options, groupId, secondOrganiserId } = series;
  const form = useSchemaForm(seriesFormSchema, {
    name,
    scoring,
    groupId,
    secondOrganiserId,
    options: typedOptions(scoring, options),
  });
  const allowLeaving = useDiscardWarning(form.formState.isDirty);
  const leavingBy = (leave) => () => {
    allowLeaving();
    leave();
  };
  const change = useSeriesWrite('change', series.id, {
    inlineRefusal: true,
    onSuccess: leavingBy(() => navigation.goBack()),
  });
  const remove = useSeriesWrite('delete', series.id, {
    onSuccess: leavingBy(() => navigation.popTo(ROUTES.TABS, { screen: ROUTES.SCORE })),
  });

  async function askToDelete() {
    const message = 'Its standings and list of players go. Each round stays, as a tournament of its own.';
    if (await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', destructive: true }))
      remove.mutate();
  }

  return (
    <Page
      title="Edit series"
      footer={
        <Button label="Save" busy={change.isPending} onPress={form.handleSubmit((details) => change.mutate(details))} />
      }
    >
      <SeriesFields form={form} scoring={scoring} />
      {series.organiserId === user.id && <SecondOrganiserField form={form} series={series} />}
      {change.refusal ? <Notice tint="bad" message={change.refusal.message} /> : null}
      <Button kind="quietDanger" label="Delete series" busy={remove.isPending} onPress={askToDelete} />
    </Page>
  );
}

export default function EditSeriesScreen({ route }) {
  const query = useSeries(route.params.seriesId);
  return (
    <Awaiting title="Edit series" query={query}>
      {(series) =>
        query.isOrganiser ? (
          <EditPage series={series} />
        ) : (
          <Page title="Edit series">
            <Empty icon="lock-outline" title="For its organisers" message="Ask one of them to make the change." />
          </Page>
        )
      }
    </Awaiting>
  );
}
