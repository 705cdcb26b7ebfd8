import { useAnswerClaim, useClaims } from '../../../hooks/Account/useClaims';
import { Button, Notice, Row } from '../../Common';

function ClaimRequest({ shared, claim: { id, golfer }, line }) {
  const answering = useAnswerClaim(shared);
  const button = (label, answer, kind) => (
    <Button
      compact
      kind={kind}
      label={label}
      aria-label={`${label}: ${golfer.displayName} as ${line.name}`}
      busy={answering.isPending && answering.variables.answer === answer}
      onPress={() => answering.mutate({ id, answer })}
    />
  );
  return (
    <Notice
      icon="account-check-outline"
      message={`${golfer.displayName} has an account, and claims the card of ${line.name}. Approving changes no result.`}
    >
      <Row wrap>
        {button('Approve', 'approve')}
        {button('Turn down', 'decline', 'secondary')}
      </Row>
    </Notice>
  );
}

/** For whoever runs an event or round: each claim for one of its `lines`. Draws nothing when none waits. */
export default function ClaimRequests({ shared, lines }) {
  return useClaims(shared).map((claim) => {
    const line = lines.find(({ id }) => id === (claim.entryId ?? claim.playerId));
    return line && <ClaimRequest key={claim.id} {...{ shared, claim, line }} />;
  });
}
