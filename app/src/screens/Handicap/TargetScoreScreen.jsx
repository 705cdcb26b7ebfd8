import { Empty, Page, QueryState } from '../../components/Common';
import HandicapTeeFields from '../../components/Handicap/HandicapTeeFields';
import Outlook from '../../components/Handicap/Outlook';
import { roundsToGo } from '../../helpers/Handicap/handicapText.helper';
import { useHandicap } from '../../hooks/Handicap/useHandicap';
import { useHandicapTee } from '../../hooks/Handicap/useHandicapTee';

export default function TargetScoreScreen({ route }) {
  const handicap = useHandicap();
  const choice = useHandicapTee(route.params?.courseId);

  return (
    <Page title="What do I need today?">
      <QueryState query={handicap}>
        {(record) =>
          record.index === null ? (
            <Empty icon="target" title="No index to beat yet" message={`${roundsToGo(record.rounds.length)}.`} />
          ) : (
            <>
              <HandicapTeeFields choice={choice} />
              {choice.played && <Outlook record={record} tee={choice.played} />}
              {!choice.courseId && (
                <Empty
                  icon="target"
                  title="Where are you playing?"
                  message="The score to beat depends on the tee’s rating and slope."
                />
              )}
            </>
          )
        }
      </QueryState>
    </Page>
  );
}
