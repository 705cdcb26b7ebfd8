import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ROUTES } from '../../constants/routes.constants';
import { confirm } from '../../helpers/Device/confirm.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { leavingQuestion } from '../../helpers/Rounds/roundText.helper';
import useSession from '../Account/useSession';
import { useRoundAction } from '../Scoring/useKeptRounds';
import { ROUND_KEYS } from './useRounds';

const withoutRound = (roundId) => (history) =>
  history && {
    ...history,
    pages: history.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== roundId) })),
  };

/** What a golfer can do to a round from its summary. Each goes through the outbox, so needs no signal. */
export default function useSummaryActions(card) {
  const attempt = useRoundAction(card.id);
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { user } = useSession();

  async function withdraw(title) {
    const sure = await confirm({
      title,
      message: 'It stops counting for your handicap, and your scores unlock. You can submit it again.',
      confirmLabel: 'Withdraw',
    });
    return sure && attempt({ type: 'withdraw' });
  }

  /** A card that holds only the golfer's submitted line has nothing to correct until that is withdrawn. */
  async function correct() {
    const isLocked = !card.tournamentId && card.players.every((line) => line.submitted && line.userId === user.id);
    if (isLocked && !(await withdraw('Withdraw it to correct a score?'))) return;
    navigation.navigate(ROUTES.FULL_CARD, { roundId: card.id });
  }

  async function leave() {
    const sure = await confirm({ ...leavingQuestion(card, user.id), destructive: true });
    if (!sure || !(await attempt({ type: 'leave' }))) return;
    queryClient.setQueryData(ROUND_KEYS.history, withoutRound(card.id));
    navigation.popTo(ROUTES.TABS, { screen: ROUTES.SCORE });
  }

  return {
    submit: async () => (await attempt({ type: 'submit' })) && haptics.succeed(),
    countNine: (counts) => attempt({ type: 'countNine', counts }),
    showTo: (visibility) => attempt({ type: 'changeVisibility', visibility }),
    withdraw: () => withdraw('Withdraw this round?'),
    correct,
    leave,
  };
}
