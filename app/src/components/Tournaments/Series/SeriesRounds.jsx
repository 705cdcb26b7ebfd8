import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { EVENT_BADGES } from '../../../constants/tournaments.constants';
import { capitalised, counted, dotted } from '../../../helpers/Common/wording.helper';
import { roundWord } from '../../../helpers/Tournaments/series.helper';
import { eventFacts } from '../../../helpers/Tournaments/tournament.helper';
import { useSeriesWrite } from '../../../hooks/Tournaments/useSeries';
import layout from '../../../styles/Common/layout.styles';
import { IconButton, ListRow, PickerSheet, Row, RowGroup, Section } from '../../Common';

const WEIGHTS = { total: [1, 0], eclectic: [1, 0], cup: [1, 2, 3, 0], merit: [0.5, 1, 1.5, 2, 3, 0] };

function weightText(scoring, weight) {
  if (weight === 0) return 'Does not count';
  if (scoring === 'cup') return `${counted(weight, 'point')} a match`;
  return weight === 1 ? 'Counts as usual' : `Points × ${weight}`;
}

export default function SeriesRounds({ series, isOrganiser }) {
  const navigation = useNavigation();
  const [weighed, setWeighed] = useState(null);
  const weigh = useSeriesWrite('weighRound', series.id);
  const { scoring, rounds } = series;
  const factsOf = ({ status, weight, counts }) =>
    dotted([EVENT_BADGES[status].label, (weight !== 1 || !counts) && weightText(scoring, counts ? weight : 0)]);

  return (
    <Section title={`${capitalised(roundWord(series))}s`}>
      <RowGroup>
        {rounds.map((round) => (
          <Row key={round.id} gap="none">
            <ListRow
              style={layout.fill}
              title={round.name}
              subtitle={`${eventFacts(round)}\n${dotted([round.courseName, factsOf(round)])}`}
              onPress={
                round.opens ? () => navigation.navigate(ROUTES.TOURNAMENT, { tournamentId: round.id }) : undefined
              }
            />
            {isOrganiser && (
              <IconButton
                icon="scale-balance"
                tone="third"
                label={`How ${round.name} counts`}
                onPress={() => setWeighed(round)}
              />
            )}
          </Row>
        ))}
      </RowGroup>
      {weighed ? (
        <PickerSheet
          title={`How ${weighed.name} counts`}
          options={WEIGHTS[scoring].map((value) => ({ value, label: weightText(scoring, value) }))}
          value={weighed.weight}
          onChange={(weight) => weigh.mutate({ tournamentId: weighed.id, weight })}
          onClose={() => setWeighed(null)}
        />
      ) : null}
    </Section>
  );
}
