import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button, Empty, Page, QueryState, Row, RowGroup, Stack, Text } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import PrizeRow from '../../components/Tournaments/Board/PrizeRow';
import ViewChoice from '../../components/Tournaments/Board/ViewChoice';
import LateScoresNotice from '../../components/Tournaments/LateScoresNotice';
import { WHOLE_FIELD } from '../../constants/tournaments.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { dotted } from '../../helpers/Common/wording.helper';
import { shareViewAsImage } from '../../helpers/Device/snapshot.helper';
import { viewTitle } from '../../helpers/Tournaments/tournament.helper';
import useAction from '../../hooks/Common/useAction';
import { useResultsExport, useTournament, useTournamentView } from '../../hooks/Tournaments/useTournaments';
import layout from '../../styles/Common/layout.styles';
import styles from '../../styles/Tournaments/leaderboard.styles';

const PLACES_ON_THE_POSTER = 6;

function PrizesPage({ event, isOrganiser }) {
  const query = useTournamentView('prizes', event.id);
  const [view, setView] = useState(WHOLE_FIELD);
  const poster = useRef(null);
  const exportCsv = useResultsExport(event);
  const share = useAction({ mutationFn: () => shareViewAsImage(poster, event.name) });

  const prizes =
    query.data?.lists.find(({ net, division }) => net === view.net && division === view.division)?.prizes ?? [];
  const top = prizes.filter(({ place }) => place <= PLACES_ON_THE_POSTER);
  const rest = prizes.slice(top.length);
  const none =
    event.status === 'finished'
      ? 'Only a card with every hole filled takes a prize.'
      : 'They are awarded when the organiser finishes the tournament.';

  const footer = (
    <Row>
      <Button fill kind="secondary" label="Export CSV" busy={exportCsv.isPending} onPress={exportCsv.mutate} />
      <Button fill label="Share image" busy={share.isPending} disabled={top.length === 0} onPress={share.mutate} />
    </Row>
  );

  return (
    <Page title="Prizes" refresh={query} footer={footer}>
      {isOrganiser && <LateScoresNotice tournamentId={event.id} />}
      <ViewChoice event={event} value={view} onChange={setView} />
      <QueryState query={query}>
        {() =>
          top.length === 0 ? (
            <Empty icon="trophy-outline" title="No prizes yet" message={none} />
          ) : (
            <View style={styles.posterFrame}>
              <View ref={poster} collapsable={false} style={styles.poster}>
                <Stack gap="xs">
                  <Text variant="eyebrow" tone="sky">
                    {viewTitle(event.format, view)}
                  </Text>
                  <Text variant="title" tone="onDark">
                    {event.name}
                  </Text>
                  <Text variant="small" tone="onDarkSecond">
                    {dotted([event.courseName, formatDate(event.date)])}
                  </Text>
                </Stack>
                {top.map((prize) => (
                  <PrizeRow key={prize.entryId} prize={prize} format={event.format} dark />
                ))}
              </View>
            </View>
          )
        }
      </QueryState>
      {rest.length > 0 && (
        <RowGroup>
          {rest.map((prize) => (
            <PrizeRow key={prize.entryId} prize={prize} format={event.format} style={layout.gutter} />
          ))}
        </RowGroup>
      )}
    </Page>
  );
}

export default function PrizesScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    <Awaiting title="Prizes" query={tournament}>
      {(event) => <PrizesPage event={event} isOrganiser={tournament.isOrganiser} />}
    </Awaiting>
  );
}
