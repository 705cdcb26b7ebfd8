import { Button, Notice, Page, QueryState } from '../../components/Common';
import HoleCaps from '../../components/Handicap/HoleCaps';
import WorkingSteps from '../../components/Handicap/WorkingSteps';
import { ROUTES } from '../../constants/routes.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { dotted } from '../../helpers/Common/wording.helper';
import { indexMove, standingOf } from '../../helpers/Handicap/handicapText.helper';
import useSession from '../../hooks/Account/useSession';
import { useRoundWorking } from '../../hooks/Handicap/useHandicap';

export default function RoundWorkingScreen({ route, navigation }) {
  const { roundId } = route.params;
  const { handicapIndex } = useSession().user;
  const working = useRoundWorking(roundId);
  const subtitle = working.data && dotted([formatDate(working.data.playedAt), working.data.courseName]);

  return (
    <Page title="The working" subtitle={subtitle} refresh={working}>
      <QueryState query={working}>
        {(round) => (
          <>
            <Notice
              tint={round.counts ? 'good' : 'neutral'}
              message={[indexMove(round), standingOf(round, handicapIndex)].filter(Boolean).join(' ')}
            />
            <WorkingSteps round={round} holes={round.holes} />
            <HoleCaps round={round} holes={round.holes} />
            <Button
              kind="secondary"
              label="Open the round"
              onPress={() => navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId })}
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}
