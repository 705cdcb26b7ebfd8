import { useState } from 'react';
import { Button, Empty, Page, PagedList, Row, Segments } from '../../components/Common';
import EventRow from '../../components/Tournaments/EventRow';
import SeriesList, { StartSeriesButton } from '../../components/Tournaments/Series/SeriesList';
import { ROUTES } from '../../constants/routes.constants';
import { useTournaments } from '../../hooks/Tournaments/useTournaments';

const VIEWS = [
  { value: false, label: 'Rounds' },
  { value: true, label: 'Trips and seasons' },
];

export default function TournamentsScreen({ navigation }) {
  const tournaments = useTournaments();
  const [showsSeries, setShowsSeries] = useState(false);
  const footer = (
    <Row>
      <Button fill kind="secondary" label="Create" onPress={() => navigation.navigate(ROUTES.NEW_TOURNAMENT)} />
      <Button fill label="Join by code" onPress={() => navigation.navigate(ROUTES.JOIN_TOURNAMENT)} />
    </Row>
  );
  return (
    <Page
      title="Tournaments"
      scroll={false}
      pinned={<Segments label="Show" options={VIEWS} value={showsSeries} onChange={setShowsSeries} />}
      footer={showsSeries ? <StartSeriesButton /> : footer}
    >
      {showsSeries ? (
        <SeriesList />
      ) : (
        <PagedList
          query={tournaments}
          renderItem={(event) => <EventRow event={event} />}
          whenEmpty={
            <Empty
              icon="trophy-outline"
              title="No tournaments yet"
              message="Join one with its code, or run your own day, from the list of names to the prizes."
            />
          }
        />
      )}
    </Page>
  );
}
