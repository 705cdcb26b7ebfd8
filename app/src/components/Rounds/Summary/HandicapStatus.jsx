import { formatHandicap, namedHoles } from '@golf-community/rules/common/format';
import { ROUNDS_FOR_AN_INDEX } from '@golf-community/rules/handicap/handicap';
import { wholeNine } from '@golf-community/rules/handicap/nines';
import { lineProblem } from '@golf-community/rules/handicap/submission';
import { isClosedTo, isOrganiser } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { dotted } from '../../../helpers/Common/wording.helper';
import { formatDifferential } from '../../../helpers/Handicap/handicapText.helper';
import useSession from '../../../hooks/Account/useSession';
import useOnline from '../../../hooks/Common/useOnline';
import { useHandicap } from '../../../hooks/Handicap/useHandicap';
import useSummaryActions from '../../../hooks/Rounds/useSummaryActions';
import { useOutbox } from '../../../hooks/Scoring/useOutbox';
import { Button, ListRow, Notice, RowGroup } from '../../Common';

const FIXES = {
  missing_holes: ({ holes: [number] }) => [`Score hole ${number}`, ROUTES.HOLE_ENTRY, { number }],
  open_clash: ({ holes: [number] }) => [`Open hole ${number}`, ROUTES.HOLE_ENTRY, { number }],
  unrated_tee: ({ teeSetId }) => ['Add the rating', ROUTES.ROUND_TEE, { teeSetId }],
  no_stroke_indexes: ({ teeSetId }) => ['Add the stroke indexes', ROUTES.ROUND_TEE, { teeSetId }],
};

const TEE_GAPS = { unrated_tee: 'the rating and slope', no_stroke_indexes: 'the stroke indexes' };
const NOT_YET = 'This round cannot count for your handicap yet.';

const AskOrganiser = ({ to }) => <Notice tint="warning" message={`${NOT_YET} Ask the organiser to ${to}.`} />;

function Submitted({ roundId }) {
  const navigation = useNavigation();
  const online = useOnline();
  const { handicapIndex } = useSession().user;
  const { waiting, parked } = useOutbox();
  const counted = useHandicap().data?.rounds.find((round) => round.roundId === roundId);
  const isSubmit = (entry) => entry.roundId === roundId && entry.type === 'submit';
  if (parked.some(isSubmit)) return null;

  if (waiting.some(isSubmit)) {
    const queued = 'Saved on this phone. It will be submitted, and your index updated, when you have signal.';
    return <Notice icon="cloud-upload-outline" message={online ? 'Submitting…' : queued} />;
  }
  const index =
    handicapIndex === null
      ? `Your index appears after ${ROUNDS_FOR_AN_INDEX} rounds`
      : `Your index is ${formatHandicap(handicapIndex)}`;
  return (
    <RowGroup>
      <ListRow
        icon="check"
        tint="good"
        title="Submitted for handicap"
        subtitle={dotted([counted && `Differential ${formatDifferential(counted.differential)}`, index])}
        onPress={() => navigation.navigate(ROUTES.ROUND_WORKING, { roundId })}
      />
    </RowGroup>
  );
}

function CountedNine({ roundId }) {
  const navigation = useNavigation();
  const counted = useHandicap().data?.whs.scores.find((score) => score.roundId === roundId);
  const isUnsent = useOutbox().entries.some((entry) => entry.roundId === roundId);
  const differential = counted?.differential != null && `Differential ${formatDifferential(counted.differential)}`;
  return (
    <RowGroup>
      <ListRow
        icon="check"
        tint="good"
        title="Nine holes count for your WHS estimate"
        subtitle={isUnsent ? 'Once this round is sent' : differential}
        onPress={isUnsent ? undefined : () => navigation.navigate(ROUTES.WHS_WORKING, { scoreId: roundId })}
      />
    </RowGroup>
  );
}

function UncountedNine({ card }) {
  const { countNine } = useSummaryActions(card);
  return (
    <Notice tint="neutral" message="These nine holes are not in your WHS estimate.">
      <Button compact kind="secondary" label="Count this nine" onPress={() => countNine(true)} />
    </Notice>
  );
}

/** Whether the golfer's finished line counts for their handicap, or why it cannot and how to put that right. */
export default function HandicapStatus({ card, line }) {
  if (line.submitted) return <Submitted roundId={card.id} />;
  const hasNine = line.finished && wholeNine(line);
  return (
    <>
      {hasNine && (line.nineCounts ? <CountedNine roundId={card.id} /> : <UncountedNine card={card} />)}
      <WhatItLacks card={card} line={line} />
    </>
  );
}

function WhatItLacks({ card, line }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const problem = lineProblem(line);
  if (!problem) return null;

  const [label, screen, params] = FIXES[problem.code]?.({ ...problem, teeSetId: line.tee.id }) ?? [];
  if (!screen) return <Notice tint="neutral" message={problem.message} />;
  const { id: roundId, tournamentId } = card;
  const teeGap = tournamentId && TEE_GAPS[problem.code];
  if (teeGap && !isOrganiser(card, userId)) return <AskOrganiser to={`add ${teeGap} for this tee`} />;
  if (isClosedTo(card, userId)) {
    // The notice of late holes speaks for those that the organiser already has.
    const unsent = problem.holes.filter((number) => !line.held.some((write) => write.number === number));
    return unsent.length > 0 && <AskOrganiser to={`settle ${namedHoles(unsent)}`} />;
  }
  const fix = () =>
    teeGap
      ? navigation.navigate(ROUTES.TOURNAMENT, { tournamentId })
      : navigation.navigate(screen, { roundId, ...params });
  return (
    <Notice tint="warning" message={`${wholeNine(line) ? 'All 18 cannot count yet.' : NOT_YET} ${problem.message}`}>
      <Button compact kind="secondary" label={label} onPress={fix} />
    </Notice>
  );
}
