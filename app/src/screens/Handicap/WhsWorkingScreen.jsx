import { HOLES_FOR_AN_ESTIMATE } from '@golf-community/rules/handicap/whsEstimate';
import { Button, Notice, Page, QueryState } from '../../components/Common';
import HoleCaps from '../../components/Handicap/HoleCaps';
import WorkingSteps from '../../components/Handicap/WorkingSteps';
import { ROUTES } from '../../constants/routes.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { whenPlayed } from '../../helpers/Handicap/handicapText.helper';
import { useHandicap, useWhsWorking } from '../../hooks/Handicap/useHandicap';

function standing({ counts, inLast20, reduction }, estimate) {
  if (estimate === null) return `It is in your record. Your WHS estimate appears after ${HOLES_FOR_AN_ESTIMATE} holes.`;
  if (!inLast20) return 'It has dropped out of your last 20.';
  const cut = reduction < 0 ? ` An exceptional score takes ${counted(-reduction, 'stroke')} off it.` : '';
  return counts
    ? `It is one of the lowest, so it counts for your WHS estimate.${cut}`
    : `It is in the record for your WHS estimate, but is not one of the lowest.${cut}`;
}

/** The working of a total or a nine. A nine's card goes by its round's id. */
export default function WhsWorkingScreen({ route, navigation }) {
  const working = useWhsWorking(route.params.scoreId);
  const estimate = useHandicap().data?.whs.index;
  const subtitle = working.data && dotted([formatDate(whenPlayed(working.data)), working.data.courseName]);
  // An edit can take a score out of the record, which would leave nothing here to come back to.
  const open = ({ scoreId, roundId }) =>
    scoreId
      ? navigation.replace(ROUTES.PAST_SCORE, { scoreId })
      : navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId });

  return (
    <Page title="The working" subtitle={subtitle} refresh={working}>
      <QueryState query={working}>
        {(score) => (
          <>
            <Notice tint={score.counts ? 'good' : 'neutral'} message={standing(score, estimate)} />
            <WorkingSteps round={score} holes={score.cappedHoles} />
            {score.cappedHoles && <HoleCaps round={score} holes={score.cappedHoles} />}
            <Button
              kind="secondary"
              label={score.scoreId ? 'Edit the score' : 'Open the round'}
              onPress={() => open(score)}
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}
