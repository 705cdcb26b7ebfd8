import { awaitsCheck } from '@golf-community/rules/courses/ownTees';
import { totalOf } from '@golf-community/rules/courses/scorecard';
import { teeTitle } from '@golf-community/rules/courses/tees';
import { useState } from 'react';
import { dotted } from '../../../helpers/Common/wording.helper';
import { formatLength, ratingText } from '../../../helpers/Courses/courseText.helper';
import { proposalSide } from '../../../helpers/Courses/teeSource.helper';
import useRequireSignIn from '../../../hooks/Account/useRequireSignIn';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import { useTeeChecks } from '../../../hooks/Courses/useOwnCourses';
import { Button, Notice, Row, Text } from '../../Common';
import ScorecardSheet from './ScorecardSheet';

function WhichIsRight({ course, tee, proposal }) {
  const [unit] = useLengthUnit();
  const { answer } = useTeeChecks(course, tee);
  return (
    <Notice icon="help-circle-outline" message={`Golfers differ on the ${teeTitle(tee)} tee. Which is on your card?`}>
      {['listed', 'proposed'].map((side) => (
        <Button
          key={side}
          compact
          kind="secondary"
          label={proposalSide(proposal, side, unit)}
          onPress={() => answer(proposal, side === 'proposed')}
        />
      ))}
    </Notice>
  );
}

function DoesItMatch({ course, tee, onCorrect }) {
  const [unit] = useLengthUnit();
  const { confirm } = useTeeChecks(course, tee);
  const totals = dotted([ratingText(tee), `Par ${tee.par}`, formatLength(totalOf(tee.holes, unit), unit)]);
  const indexes = tee.holes.map(({ strokeIndex }) => strokeIndex);
  return (
    <Notice icon="account-edit-outline" message={`A golfer typed the ${teeTitle(tee)} tee. Does it match your card?`}>
      <Text variant="small" figures>
        {totals}
        {indexes.every(Boolean) && `\nStroke indexes ${indexes.join(', ')}`}
      </Text>
      <Row wrap>
        <Button compact kind="secondary" icon="check" label="It matches" onPress={confirm} />
        <Button compact kind="quiet" label="Correct it" onPress={onCorrect} />
      </Row>
    </Notice>
  );
}

/** Asks the golfer to check another's figures against the paper card, if there are any to check. */
export default function TeeCheck({ course, tee, onCorrected }) {
  const requireSignIn = useRequireSignIn();
  const [correcting, setCorrecting] = useState(null);
  const proposal = tee.proposals?.[0];
  return (
    <>
      {proposal && <WhichIsRight course={course} tee={tee} proposal={proposal} />}
      {!proposal && awaitsCheck(tee) && (
        <DoesItMatch course={course} tee={tee} onCorrect={() => requireSignIn(() => setCorrecting(tee))} />
      )}
      {correcting && (
        <ScorecardSheet course={course} tee={correcting} onSave={onCorrected} onClose={() => setCorrecting(null)} />
      )}
    </>
  );
}
