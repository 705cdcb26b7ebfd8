import ClubhousePage from '../../components/Tournaments/Board/ClubhousePage';
import SeriesBigBoard from '../../components/Tournaments/Series/SeriesBigBoard';
import { useStandings } from '../../hooks/Tournaments/useSeries';

export default function SeriesClubhouseScreen({ route }) {
  return <ClubhousePage query={useStandings(route.params.seriesId)} as={SeriesBigBoard} />;
}
