import { SUGGESTED_FORMAT } from '@golf-community/rules/games/games';
import { tournamentFormSchema } from '@golf-community/rules/schemas/tournament';
import { useWatch } from 'react-hook-form';
import { Button, Page } from '../../components/Common';
import { usualTerms } from '../../components/Tournaments/FormatFields';
import TournamentFields from '../../components/Tournaments/TournamentFields';
import VenueFields from '../../components/Tournaments/VenueFields';
import { ROUTES } from '../../constants/routes.constants';
import { dayKey } from '../../helpers/Common/calendar.helper';
import useSession from '../../hooks/Account/useSession';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useCourse } from '../../hooks/Courses/useCourse';
import { useCreateTournament } from '../../hooks/Tournaments/useTournaments';

export default function NewTournamentScreen({ navigation }) {
  const { user } = useSession();
  const form = useSchemaForm(tournamentFormSchema, {
    name: '',
    date: dayKey(),
    courseId: user.homeCourseId ?? '',
    teeSetId: '',
    layout: 'all',
    ...usualTerms(SUGGESTED_FORMAT),
    divisionLimits: [],
  });
  const course = useCourse(useWatch({ control: form.control, name: 'courseId' }));
  const create = useCreateTournament();
  const allowLeaving = useDiscardWarning(Object.keys(form.formState.dirtyFields).length > 0);

  function onSuccess({ id }) {
    allowLeaving();
    navigation.replace(ROUTES.TOURNAMENT, { tournamentId: id });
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
