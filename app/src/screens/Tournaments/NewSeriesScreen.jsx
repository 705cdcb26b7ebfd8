import { seriesFormSchema } from '@golf-community/rules/schemas/series';
import { SCORINGS, USUAL_OPTIONS } from '@golf-community/rules/series/series';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ListRow, Notice, Page, RowGroup, Text } from '../../components/Common';
import { FormField, PickerField } from '../../components/Common/Form';
import SeriesFields, { typedOptions } from '../../components/Tournaments/Series/SeriesFields';
import { ROUTES } from '../../constants/routes.constants';
import { SERIES_KINDS } from '../../constants/series.constants';
import { counted } from '../../helpers/Common/wording.helper';
import useDiscardWarning, { confirmDiscard } from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useCreateSeries, useSeriesList } from '../../hooks/Tournaments/useSeries';

function DetailsPage({ scoring, groupId, onBack }) {
  const navigation = useNavigation();
  const options = typedOptions(scoring, { ...USUAL_OPTIONS, net: scoring === 'merit' });
  const form = useSchemaForm(seriesFormSchema, { name: '', scoring, options, groupId, rosterFrom: null });
  const create = useCreateSeries();
  const { isDirty } = form.formState;
  const allowLeaving = useDiscardWarning(isDirty);
  const rosters = useSeriesList()
    .items.filter(({ isOrganiser, memberCount }) => isOrganiser && memberCount > 0)
    .map(({ id, name, memberCount }) => ({ value: id, label: `As in ${name}`, hint: counted(memberCount, 'player') }));
  const kind = SCORINGS[scoring].name.toLowerCase();

  function onSuccess({ id }) {
    allowLeaving();
    navigation.replace(ROUTES.SERIES, { seriesId: id });
  }
  const submit = form.handleSubmit((details) => create.mutate(details, { onSuccess }));

  return (
    <Page
      title={`New ${kind}`}
      onBack={async () => (!isDirty || (await confirmDiscard())) && onBack()}
      footer={<Button label={`Create ${kind}`} busy={create.isPending} onPress={submit} />}
    >
      <SeriesFields form={form} scoring={scoring} />
      {rosters.length > 0 && (
        <FormField
          form={form}
          name="rosterFrom"
          as={PickerField}
          label="Players"
          options={[{ value: null, label: 'A new list' }, ...rosters]}
        />
      )}
      {create.refusal ? <Notice tint="bad" message={create.refusal.message} /> : null}
    </Page>
  );
}

export default function NewSeriesScreen({ route }) {
  const [scoring, setScoring] = useState(null);
  if (scoring)
    return <DetailsPage scoring={scoring} groupId={route.params?.groupId ?? null} onBack={() => setScoring(null)} />;
  return (
    <Page title="New series">
      <Text role="heading" aria-level={2} variant="heading">
        What are you running?
      </Text>
      <RowGroup>
        {Object.entries(SERIES_KINDS).map(([kind, { icon, title, pitch }]) => (
          <ListRow
            key={kind}
            icon={icon}
            tint="accent"
            title={title}
            subtitle={pitch}
            onPress={() => setScoring(kind)}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="third">
        You type the players once, and they need no accounts. Each round has its own date and format.
      </Text>
    </Page>
  );
}
