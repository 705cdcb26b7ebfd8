import { defaultAllowance } from '@golf-community/rules/games';
import { tournamentFormSchema } from '@golf-community/rules/schemas/tournament';
import { useWatch } from 'react-hook-form';
import { Button, Page } from '../../components/Common';
import TournamentFields from '../../components/Tournaments/TournamentFields';
import VenueFields from '../../components/Tournaments/VenueFields';
import { dayKey } from '../../helpers/calendar.helper';
import useCourse from '../../hooks/useCourse';
import useCreateTournament from '../../hooks/useCreateTournament';
import useDiscardWarning from '../../hooks/useDiscardWarning';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSession from '../../hooks/useSession';

export default function NewTournamentScreen({ navigation }) {
  const { user } = useSession();
  const form = useSchemaForm(tournamentFormSchema, {
    name: '',
    date: dayKey(),
    courseId: user.homeCourseId ?? '',
    teeSetId: '',
    layout: 'all',
    format: 'stableford',
    allowance: defaultAllowance('tournament', 'stableford'),
    divisionLimits: [],
  });
  const course = useCourse(useWatch({ control: form.control, name: 'courseId' }));
  const create = useCreateTournament();
  const allowLeaving = useDiscardWarning(Object.keys(form.formState.dirtyFields).length > 0);

  function onSuccess({ id }) {
    allowLeaving();
    navigation.replace('Tournament', { tournamentId: id });
  }
  const submit = form.handleSubmit((details) => create.mutate(details, { onSuccess }));

  return (
    <Page title="New tournament" footer={<Button label="Create tournament" busy={create.isPending} onPress={submit} />}>
      <TournamentFields form={form} tees={course.data?.teeSets ?? []} refusal={create.refusal}>
        <VenueFields form={form} course={course} />
      </TournamentFields>
    </Page>
  );
}
