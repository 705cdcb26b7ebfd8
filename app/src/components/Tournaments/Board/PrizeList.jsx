import { View } from 'react-native';
import { formatDate } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { viewTitle } from '../../../helpers/Tournaments/tournament.helper';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Tournaments/leaderboard.styles';
import { Empty, QueryState, RowGroup, Section, Stack, Text } from '../../Common';
import SideGameResults from '../SideGames/SideGameResults';
import PrizeRow from './PrizeRow';
import ViewChoice from './ViewChoice';

const PLACES_ON_THE_POSTER = 6;

/** Draws a `list` from `usePrizeList`. `poster` is a ref to the top places, for sharing as an image. */
export default function PrizeList({ event, list: { query, view, setView, prizes }, poster }) {
  const top = prizes.filter(({ place }) => place <= PLACES_ON_THE_POSTER);
  const rest = prizes.slice(top.length);
  const none =
    event.status === 'finished'
      ? 'Only a card with every hole filled takes a prize.'
      : 'They are awarded when the organiser finishes the tournament.';

  return (
    <>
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
      <SideGameResults results={query.data?.sideGames} isFinal={event.status === 'finished'} />
      {rest.length > 0 && (
        <Section title="The rest of the field">
          <RowGroup>
            {rest.map((prize) => (
              <PrizeRow key={prize.entryId} prize={prize} format={event.format} style={layout.gutter} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
