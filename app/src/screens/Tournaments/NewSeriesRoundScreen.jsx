import { SUGGESTED_FORMAT } from '@golf-community/rules/games/games';
import { tournamentFormSchema } from '@golf-community/rules/schemas/tournament';
import { formatsFor } from '@golf-community/rules/series/series';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Page, RowGroup, SwitchRow, Text } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import TickRow from '../../components/Tournaments/Entries/TickRow';
import { usualTerms } from '../../components/Tournaments/FormatFields';
import SaveFooter from '../../components/Tournaments/SaveFooter';
import TournamentFields from '../../components/Tournaments/TournamentFields';
import VenueFields from '../../components/Tournaments/VenueFields';
import { ROUTES } from '../../constants/routes.constants';
import { addDays, dayKey } from '../../helpers/Common/calendar.helper';
import { capitalised } from '../../helpers/Common/wording.helper';
import { roundWord } from '../../helpers/Tournaments/series.helper';
import useSession from '../../hooks/Account/useSession';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useCourse } from '../../hooks/Courses/useCourse';
import { useSeries } from '../../hooks/Tournaments/useSeries';
import { useCreateTournament } from '../../hooks/Tournaments/useTournaments';

/** Like the last round, a day later or in a season a week, and never in the past. */
function nextRound(series, homeCourseId) {
  const last = series.rounds.filter(({ counts }) => counts).at(-1);
  const own = {
    seriesId: series.id,
    name: `${capitalised(roundWord(series))} ${series.rounds.length + 1}`,
    divisionLimits: [],
  };
  if (!last) {
    const terms = usualTerms(series.scoring === 'merit' ? SUGGESTED_FORMAT : formatsFor(series.scoring)[0]);
    return { ...own, date: dayKey(), courseId: homeCourseId ?? '', teeSetId: '', layout: 'all', ...terms };
  }
  const { courseId, teeSetId, layout, format, play, teamSize, options, allowance } = last;
  const date = [addDays(last.date, series.scoring === 'merit' ? 7 : 1), dayKey()].sort().at(-1);
  return { ...own, date, courseId: courseId ?? '', teeSetId, layout, format, play, teamSize, options, allowance };
}

/** `memberIds` is null for everyone. */
function WhoPlays({ series, memberIds, onChange }) {
  const members = series.members.filter(({ hasLeft }) => !hasLeft);
  const toggle = (id) =>
    onChange(memberIds.includes(id) ? memberIds.filter((other) => other !== id) : [...memberIds, id]);
  return (
    <>
      <SwitchRow
        label="Everyone plays"
        hint={series.options.cut && 'Except those who miss the cut'}
        value={!memberIds}
        onChange={(everyone) => onChange(everyone ? null : members.map(({ id }) => id))}
      />
      {memberIds ? (
        <RowGroup>
          {members.map(({ id, name, team }) => (
            <TickRow key={id} title={name} subtitle={team} ticked={memberIds.includes(id)} onPress={() => toggle(id)} />
          ))}
        </RowGroup>
      ) : null}
    </>
  );
}

function NewRoundPage({ series }) {
  const navigation = useNavigation();
  const form = useSchemaForm(tournamentFormSchema, nextRound(series, useSession().user.homeCourseId));
  const course = useCourse(useWatch({ control: form.control, name: 'courseId' }));
  const [memberIds, setMemberIds] = useState(null);
  const create = useCreateTournament();
  const allowLeaving = useDiscardWarning(Object.keys(form.formState.dirtyFields).length > 0 || Boolean(memberIds));
  const fixedVenue = series.scoring === 'eclectic' && series.rounds.find(({ counts }) => counts);
  const word = roundWord(series);

  function onSuccess({ id }) {
    allowLeaving();
    navigation.replace(series.scoring === 'cup' ? ROUTES.PAIRINGS : ROUTES.TOURNAMENT, { tournamentId: id });
  }
  const submit = form.handleSubmit((details) =>
    create.mutate({ ...details, memberIds: memberIds ?? undefined }, { onSuccess }),
  );

  return (
    <Page
      title={`New ${word}`}
      subtitle={series.name}
      footer={<SaveFooter label={`Create ${word}`} action={create} onPress={submit} />}
    >
      <TournamentFields
        form={form}
        tees={fixedVenue ? [] : (course.data?.teeSets ?? [])}
        formats={formatsFor(series.scoring)}
      >
        {fixedVenue ? (
          <Text tone="second">{`At ${fixedVenue.courseName}, from the same tee as before.`}</Text>
        ) : (
          <VenueFields form={form} course={course} />
        )}
      </TournamentFields>
      <WhoPlays series={series} memberIds={memberIds} onChange={setMemberIds} />
    </Page>
  );
}

export default function NewSeriesRoundScreen({ route }) {
  return (
    <Awaiting title="New round" query={useSeries(route.params.seriesId)}>
      {(series) => <NewRoundPage series={series} />}
    </Awaiting>
  );
}
