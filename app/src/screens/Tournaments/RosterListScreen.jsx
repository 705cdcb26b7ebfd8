import PlayerListPage, { AS_A_PREVIEW } from '../../components/Tournaments/Entries/PlayerListPage';
import { useSeries, useSeriesWrite } from '../../hooks/Tournaments/useSeries';

export default function RosterListScreen({ route }) {
  const { seriesId } = route.params;
  const series = useSeries(seriesId);
  const preview = useSeriesWrite('previewList', seriesId, AS_A_PREVIEW);
  const add = useSeriesWrite('addMembers', seriesId);
  const [first, second] = series.data?.options.teams ?? [];
  const wording = second && {
    hint: 'One player a line, under each team’s name, or pick the teams later. They need no account.',
    placeholder: `${first.name}:\nAnn Lee 12.4\nBob Roy +1.2\n${second.name}:\nCat Diaz 20\nDee Fox 8`,
  };
  return <PlayerListPage {...{ preview, add, wording }} refetch={series.refetch} />;
}
