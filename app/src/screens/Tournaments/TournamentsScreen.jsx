import { Button, Empty, Page, PagedList, Row } from '../../components/Common';
import EventRow from '../../components/Tournaments/EventRow';
import { ROUTES } from '../../constants/routes.constants';
import { useTournaments } from '../../hooks/Tournaments/useTournaments';

export default function TournamentsScreen({ navigation }) {
  const tournaments = useTournaments();
  const footer = (
    <Row>
      <Button fill kind="secondary" label="Create" onPress={() => navigation.navigate(ROUTES.NEW_TOURNAMENT)} />
      <Button fill label="Join by code" onPress={() => navigation.navigate(ROUTES.JOIN_TOURNAMENT)} />
    </Row>
  );
  return (
    <Page title="Tournaments" scroll={false} footer={footer}>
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
    </Page>
  );
}
