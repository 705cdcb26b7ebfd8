import { wholeNine } from '@golf-community/rules/handicap/nines';
import { belongsTo, lineOf } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { VISIBILITIES } from '../../../constants/rounds.constants';
import { ROUTES } from '../../../constants/routes.constants';
import { leavingQuestion } from '../../../helpers/Rounds/roundText.helper';
import useSession from '../../../hooks/Account/useSession';
import useSummaryActions from '../../../hooks/Rounds/useSummaryActions';
import { ListRow, RowGroup, Section } from '../../Common';
import OptionPickerRow from '../OptionPickerRow';
import ShowLineSwitch from '../ShowLineSwitch';

export default function SummaryActions({ card }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const { showTo, correct, withdraw, countNine, leave } = useSummaryActions(card);
  const { id: roundId, tournamentId, visibility } = card;
  const line = lineOf(card, userId);
  const isOwner = card.ownerId === userId && !tournamentId;
  const open = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <Section title="This round">
      <RowGroup>
        <ListRow icon="pencil-outline" title="Correct a score" onPress={correct} />
        {tournamentId ? (
          <ListRow icon="trophy-outline" title="Leaderboard" onPress={open(ROUTES.TOURNAMENT, { tournamentId })} />
        ) : (
          belongsTo(card, userId) && (
            <ListRow icon="replay" title="Play again" onPress={open(ROUTES.NEW_ROUND, { repeatId: roundId })} />
          )
        )}
        {isOwner && (
          <OptionPickerRow
            icon="eye-outline"
            title="Seen by"
            options={VISIBILITIES}
            value={visibility}
            onChange={showTo}
          />
        )}
        {isOwner && <ListRow icon="qrcode" title="Share by link" onPress={open(ROUTES.ROUND_LINK, { roundId })} />}
        {line?.submitted && <ListRow icon="undo" title="Withdraw from handicap" trailing={null} onPress={withdraw} />}
        {line?.nineCounts && wholeNine(line) && (
          <ListRow icon="undo" title="Leave out of WHS estimate" trailing={null} onPress={() => countNine(false)} />
        )}
        {(line || isOwner) && (
          <ListRow
            icon="trash-can-outline"
            tint="bad"
            tone="bad"
            title={leavingQuestion(card, userId).confirmLabel}
            trailing={null}
            onPress={leave}
          />
        )}
      </RowGroup>
      <ShowLineSwitch card={card} />
    </Section>
  );
}
