import { lineOf } from '@golf-community/rules/round/roundRights';
import { Page, QueryState, Skeleton } from '../../components/Common';
import RoundSetupPage from '../../components/Rounds/Setup/RoundSetupPage';
import useSession from '../../hooks/Account/useSession';
import { useRoundHistory } from '../../hooks/Rounds/useRounds';
import { useRound } from '../../hooks/Scoring/useKeptRounds';
import { draftRepeating, freshDraft } from '../../reducers/roundDraft.reducer';

function RepeatedRound({ repeatId, courseId }) {
  const round = useRound(repeatId);
  if (round.data) return <RoundSetupPage courseId={courseId} makeDraft={() => draftRepeating(round.data)} />;
  return (
    <Page title="New round">
      <QueryState query={round}>{() => null}</QueryState>
    </Page>
  );
}

/** Opens on the course last played, or the home course, with the handicap that the golfer last declared. */
function FreshRound({ courseId }) {
  const { user } = useSession();
  const { items, courses, isSettled } = useRoundHistory();
  if (!isSettled) {
    return (
      <Page title="New round">
        <Skeleton />
      </Page>
    );
  }
  const course = courses[0] ?? (user.homeCourseId && { id: user.homeCourseId });
  const lastLine = items[0]?.card && lineOf(items[0].card, user.id);
  return <RoundSetupPage courseId={courseId} makeDraft={() => freshDraft(user, course, lastLine)} />;
}

export default function NewRoundScreen({ route: { params = {} } }) {
  return params.repeatId ? <RepeatedRound {...params} /> : <FreshRound {...params} />;
}
