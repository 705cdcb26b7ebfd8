import { SCORINGS } from '@golf-community/rules/series/series';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { SERIES_KINDS } from '../../../constants/series.constants';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { roundWord } from '../../../helpers/Tournaments/series.helper';
import { useRefreshOnReturn } from '../../../hooks/Common/useRefresh';
import { useSeriesList } from '../../../hooks/Tournaments/useSeries';
import { Button, Empty, ListRow, PagedList, Panel } from '../../Common';

export function StartSeriesButton({ groupId, ...button }) {
  const navigation = useNavigation();
  return (
    <Button
      {...button}
      label="Start a series"
      onPress={() => navigation.navigate(ROUTES.NEW_SERIES, groupId && { groupId })}
    />
  );
}

function SeriesRow({ series }) {
  const navigation = useNavigation();
  return (
    <Panel flush>
      <ListRow
        icon={SERIES_KINDS[series.scoring].icon}
        tint={series.finished ? 'neutral' : 'accent'}
        title={series.name}
        subtitle={dotted([
          series.finished ? 'Finished' : SCORINGS[series.scoring].name,
          counted(series.memberCount, 'player'),
          counted(series.roundCount, roundWord(series)),
        ])}
        onPress={() => navigation.navigate(ROUTES.SERIES, { seriesId: series.id })}
      />
    </Panel>
  );
}

export function GroupSeries({ groupId }) {
  const query = useSeriesList(groupId);
  const { items, hasNextPage, fetchNextPage } = query;
  useRefreshOnReturn(query);
  return (
    <>
      {items.map((series) => (
        <SeriesRow key={series.id} series={series} />
      ))}
      {hasNextPage && <Button compact kind="quiet" label="Earlier series" onPress={() => fetchNextPage()} />}
      <StartSeriesButton compact kind="secondary" icon="calendar-star" groupId={groupId} />
    </>
  );
}

export default function SeriesList() {
  const message = 'Several rounds on one board: a championship, a team cup, a season or an eclectic.';
  return (
    <PagedList
      query={useSeriesList()}
      renderItem={(series) => <SeriesRow series={series} />}
      whenEmpty={<Empty icon="calendar-star" title="No series yet" message={message} />}
    />
  );
}
