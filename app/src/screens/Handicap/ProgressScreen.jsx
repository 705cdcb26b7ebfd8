import { Empty, Page, QueryState } from '../../components/Common';
import Achievements from '../../components/Handicap/Progress/Achievements';
import GolfersLikeMe from '../../components/Handicap/Progress/GolfersLikeMe';
import PeriodStats from '../../components/Handicap/Progress/PeriodStats';
import PersonalBests from '../../components/Handicap/Progress/PersonalBests';
import Trends from '../../components/Handicap/Progress/Trends';
import WhatToPractise from '../../components/Handicap/Progress/WhatToPractise';
import { ROUTES } from '../../constants/routes.constants';
import { useProgress } from '../../hooks/Handicap/useHandicap';

export default function ProgressScreen({ navigation }) {
  const progress = useProgress();
  return (
    <Page title="Progress" refresh={progress}>
      <QueryState query={progress}>
        {({ periods, trends, leaks, bests, achievements }) =>
          periods.all.now.rounds === 0 ? (
            <Empty
              icon="chart-line"
              title="No finished rounds yet"
              message="Your averages, bests and achievements start with your first card."
              action={{ label: 'Add a past round', onPress: () => navigation.navigate(ROUTES.PAST_ROUND) }}
            />
          ) : (
            <>
              {trends ? <Trends trends={trends} /> : null}
              <PeriodStats periods={periods} />
              <GolfersLikeMe mine={periods.last20.now} />
              <WhatToPractise leaks={leaks} />
              <PersonalBests bests={bests} />
              <Achievements earned={achievements} />
            </>
          )
        }
      </QueryState>
    </Page>
  );
}
