import { SUGGESTED_FORMAT } from '@golf-community/rules/games/games';
import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { tournamentFormSchema } from '@golf-community/rules/schemas/tournament';
import { sideGameName } from '@golf-community/rules/tournaments/sideGames';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Page, PickerSheet, SwitchRow } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import { usualTerms } from '../../components/Tournaments/FormatFields';
import SaveFooter from '../../components/Tournaments/SaveFooter';
import TournamentFields from '../../components/Tournaments/TournamentFields';
import VenueFields from '../../components/Tournaments/VenueFields';
import { ROUTES } from '../../constants/routes.constants';
import { dayKey } from '../../helpers/Common/calendar.helper';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { detailsAsTyped, eventFacts } from '../../helpers/Tournaments/tournament.helper';
import useSession from '../../hooks/Account/useSession';
import useDiscardWarning, { confirmDiscard } from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useCourse } from '../../hooks/Courses/useCourse';
import { useCreateTournament, useTournaments, useTournamentView } from '../../hooks/Tournaments/useTournaments';

/** Draws nothing for a golfer who has never run a tournament. */
function CopyButton({ hasTyped }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const [isOpen, setOpen] = useState(false);
  const options = useTournaments()
    .items.filter((event) => isOrganiser(event, user.id))
    .map((event) => ({
      value: event.id,
      label: event.name,
      hint: dotted([eventFacts(event), counted(event.entryCount, 'player')]),
    }));
  if (options.length === 0) return null;

  const open = async () => setOpen(!hasTyped || (await confirmDiscard()));
  return (
    <>
      <Button kind="secondary" icon="content-copy" label="Copy an earlier one" onPress={open} />
      <PickerSheet
        open={isOpen}
        title="Copy a tournament"
        options={options}
        onChange={(copyId) => navigation.setParams({ copyId })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** Holes that were named on one course mean nothing on another. */
function sideGamesFrom(earlier, { courseId, layout }) {
  if (courseId === earlier.courseId && layout === earlier.layout) return earlier.sideGames;
  return earlier.sideGames.map(({ game, options: { holes, ...options } }) => ({ game, options }));
}

function NewTournamentPage({ earlier }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const blank = { name: '', teeSetId: '', ...usualTerms(SUGGESTED_FORMAT), divisionLimits: [] };
  const form = useSchemaForm(tournamentFormSchema, {
    ...(earlier ? detailsAsTyped(earlier) : blank),
    date: dayKey(),
    courseId: earlier?.courseId ?? user.homeCourseId ?? '',
    layout: earlier?.layout ?? 'all',
  });
  const course = useCourse(useWatch({ control: form.control, name: 'courseId' }));
  const [hasPlayers, hasSideGames] = [earlier?.entries, earlier?.sideGames].map((list) => list?.length > 0);
  const [keepsPlayers, setKeepsPlayers] = useState(hasPlayers);
  const [keepsSideGames, setKeepsSideGames] = useState(hasSideGames);
  const create = useCreateTournament();
  const hasTyped = Object.keys(form.formState.dirtyFields).length > 0;
  const allowLeaving = useDiscardWarning(hasTyped);

  function onSuccess({ id }) {
    allowLeaving();
    navigation.replace(ROUTES.TOURNAMENT, { tournamentId: id });
  }
  const withCopies = (details) => ({
    ...details,
    ...(keepsPlayers && { playersFrom: earlier.id }),
    ...(keepsSideGames && { sideGames: sideGamesFrom(earlier, details) }),
  });
  const submit = form.handleSubmit((details) => create.mutate(withCopies(details), { onSuccess }));

  return (
    <Page
      title="New tournament"
      subtitle={earlier && `A copy of ${earlier.name}`}
      footer={<SaveFooter label="Create tournament" action={create} onPress={submit} />}
    >
      {!earlier && <CopyButton hasTyped={hasTyped} />}
      {hasPlayers && (
        <SwitchRow
          label={`Enter its ${counted(earlier.entries.length, 'player')}`}
          hint="With their handicaps and tees"
          value={keepsPlayers}
          onChange={setKeepsPlayers}
        />
      )}
      {hasSideGames && (
        <SwitchRow
          label="Keep its side games"
          hint={dotted(earlier.sideGames.map(sideGameName))}
          value={keepsSideGames}
          onChange={setKeepsSideGames}
        />
      )}
      <TournamentFields form={form} tees={course.data?.teeSets ?? []}>
        <VenueFields form={form} course={course} />
      </TournamentFields>
    </Page>
  );
}

function CopyPage({ copyId }) {
  return (
    <Awaiting title="New tournament" query={useTournamentView('event', copyId)}>
      {(earlier) => <NewTournamentPage key={copyId} earlier={earlier} />}
    </Awaiting>
  );
}

export default function NewTournamentScreen({ route }) {
  const copyId = route.params?.copyId;
  return copyId ? <CopyPage copyId={copyId} /> : <NewTournamentPage />;
}
