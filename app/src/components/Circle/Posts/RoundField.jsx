import { formatDay } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { totalText } from '../../../helpers/Scoring/cardText.helper';
import { useRoundHistory } from '../../../hooks/Rounds/useRounds';
import { Empty, OptionRow, PagedList, Sheet } from '../../Common';
import { ChoiceField } from '../../Common/Form';

const detailsOf = ({ startedAt, result, game }) => dotted([formatDay(startedAt), totalText(result, game)]);

export default function RoundField({ value, onChange, ...field }) {
  const history = useRoundHistory();
  const finished = history.items.filter((round) => round.result);
  const chosen = finished.find(({ id }) => id === value);
  const shown = value ? (chosen ? dotted([chosen.courseName, formatDay(chosen.startedAt)]) : 'Your round') : 'None';

  function sheet(close) {
    const option = (id, title, subtitle) => (
      <OptionRow
        {...{ title, subtitle }}
        chosen={id === value}
        onPress={() => {
          close();
          onChange(id);
        }}
      />
    );
    return (
      <Sheet title="Attach a round" scroll={false} onClose={close}>
        <PagedList
          flush
          query={history}
          items={finished}
          header={option(null, 'None')}
          renderItem={(round) => option(round.id, round.courseName, detailsOf(round))}
          whenEmpty={<Empty title="No finished rounds" message="Finish a round under Score, and it will be here." />}
        />
      </Sheet>
    );
  }

  return (
    <ChoiceField {...field} shown={shown} hint={value && 'Readers see your own total, not the card.'}>
      {sheet}
    </ChoiceField>
  );
}
