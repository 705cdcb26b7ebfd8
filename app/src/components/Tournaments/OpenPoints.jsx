import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { strokesEntered } from '../../helpers/Scoring/cardText.helper';
import { Empty, ListRow, RowGroup, Section } from '../Common';

function disputeText({ counted: current, held }) {
  if (current.length > 1) return `Clash: ${current.map(strokesEntered).join(' or ')}. The first counts for now.`;
  const offered = held.map((value) => `${strokesEntered(value)} from ${value.author ?? 'a marker'}`).join(', ');
  return `Held, and not counted: ${offered}. The card has: ${strokesEntered(current[0]).toLowerCase()}.`;
}

/** A tournament's clashes, held and lowered scores and unfinished cards, each leading to the card where it is settled. */
export default function OpenPoints({ tournamentId, review: { disputes, unfinished, lowered = [] } }) {
  const navigation = useNavigation();
  const open = (entryId) => () => navigation.navigate(ROUTES.ENTRANT, { tournamentId, entryId });

  if (disputes.length + lowered.length + unfinished.length === 0) {
    return (
      <Empty
        icon="check-decagram-outline"
        title="Every card is in"
        message="No holes are missing, and none is in dispute."
      />
    );
  }
  return (
    <>
      {disputes.length > 0 && (
        <Section title={`${counted(disputes.length, 'hole')} to settle`}>
          <RowGroup>
            {disputes.map((hole) => (
              <ListRow
                key={`${hole.roundId} ${hole.playerId} ${hole.number}`}
                icon="alert-outline"
                tint="warning"
                title={`${hole.name}, hole ${hole.number}`}
                subtitle={disputeText(hole)}
                onPress={open(hole.entryId)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {lowered.length > 0 && (
        <Section title="Lowered by the player">
          <RowGroup>
            {lowered.map(({ entryId, name, number, strokes, marked }) => (
              <ListRow
                key={`${entryId} ${number}`}
                title={`${name}, hole ${number}`}
                subtitle={`First entered by ${marked.author ?? 'a marker'}`}
                value={`${strokesEntered(marked)} → ${strokes}`}
                onPress={open(entryId)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {unfinished.length > 0 && (
        <Section title={counted(unfinished.length, 'unfinished card')}>
          <RowGroup>
            {unfinished.map(({ entryId, name, thru }) => (
              <ListRow
                key={entryId}
                title={name}
                value={thru === 0 ? 'Not started' : `Thru ${thru}`}
                onPress={open(entryId)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
