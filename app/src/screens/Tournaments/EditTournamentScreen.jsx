import { tournamentFormSchema } from '@golf-community/rules/schemas/tournament';
import { changesSides } from '@golf-community/rules/tournaments/eventFormat';
import { refreshedTees } from '@golf-community/rules/tournaments/eventTees';
import { teamsTooLarge } from '@golf-community/rules/tournaments/teams';
import { useNavigation } from '@react-navigation/native';
import { Button, ListRow, Page, RowGroup } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import SaveFooter from '../../components/Tournaments/SaveFooter';
import TournamentFields from '../../components/Tournaments/TournamentFields';
import { ROUTES } from '../../constants/routes.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { counted } from '../../helpers/Common/wording.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { detailsAsTyped } from '../../helpers/Tournaments/tournament.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useCourse } from '../../hooks/Courses/useCourse';
import { useTournament, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';

const SCHEMA = tournamentFormSchema.omit({ id: true, courseId: true, layout: true });

function EditTournamentPage({ event }) {
  const navigation = useNavigation();
  const form = useSchemaForm(SCHEMA, detailsAsTyped(event));
  const course = useCourse(event.courseId).data;
  const tees = course ? refreshedTees(event, course.teeSets) : event.tees;
  const allowLeaving = useDiscardWarning(form.formState.isDirty);
  const leaveFor = (screen, params) => () => {
    allowLeaving();
    navigation.popTo(screen, params);
  };
  const save = useTournamentWrite('change', event.id, {
    inlineRefusal: true,
    onSuccess: leaveFor(ROUTES.TOURNAMENT, { tournamentId: event.id }),
  });
  const remove = useTournamentWrite('delete', event.id, { onSuccess: leaveFor(ROUTES.TABS, { screen: ROUTES.SCORE }) });

  const newCode = useTournamentWrite('newCode', event.id, {
    onSuccess: ({ joinCode }) => showToast(`The new code is ${joinCode}`),
  });

  async function askToSave(changes) {
    const broken = teamsTooLarge(changes, event.entries).length;
    const undoesDraw = event.flights.length > 0 && (broken > 0 || changesSides(event, changes));
    const message = [
      broken > 0 && `${counted(broken, 'team')} would be too large, and will be broken up.`,
      undoesDraw && 'The flights will need drawing again.',
    ]
      .filter(Boolean)
      .join(' ');
    if (!message || (await confirm({ title: 'Change the format?', message, confirmLabel: 'Change it' })))
      save.mutate(changes);
  }

  async function askForNewCode() {
    const message = `${event.joinCode} and its link will stop working. Everyone who has joined stays in.`;
    if (await confirm({ title: 'Change the join code?', message, confirmLabel: 'Change it' })) newCode.mutate();
  }

  async function askToDelete() {
    const message = 'Its flights go with it, and its players are told. This cannot be undone.';
    if (await confirm({ title: `Delete ${event.name}?`, message, confirmLabel: 'Delete', destructive: true }))
      remove.mutate();
  }

  return (
    <Page
      title="Edit tournament"
      footer={<SaveFooter label="Save" action={save} onPress={form.handleSubmit(askToSave)} />}
    >
      <TournamentFields form={form} tees={tees} isUnderWay={event.status !== 'open'} />
      {event.status !== 'finished' && (
        <RowGroup>
          <ListRow icon="link-variant" title="Change the join code" subtitle={event.joinCode} onPress={askForNewCode} />
        </RowGroup>
      )}
      {event.entries.every((entry) => !entry.started) && (
        <Button kind="danger" label="Delete tournament" busy={remove.isPending} onPress={askToDelete} />
      )}
    </Page>
  );
}

export default function EditTournamentScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    <Awaiting title="Edit tournament" query={tournament}>
      {(event) => <EditTournamentPage event={event} />}
    </Awaiting>
  );
}
