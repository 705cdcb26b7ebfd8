import { sum } from '@golf-community/rules/common/arithmetic';
import { useState } from 'react';
import { counted } from '../../helpers/Common/wording.helper';
import useRequireSignIn from '../../hooks/Account/useRequireSignIn';
import { useVote } from '../../hooks/News/useNews';
import { Button, ListRow, RowGroup, Section } from '../Common';
import Choices from './Choices';

function PollResults({ poll: { options, counts, myChoice } }) {
  const total = sum(counts);
  return (
    <Section title={`Results: ${counted(total, 'vote')}`}>
      <RowGroup>
        {options.map((option, at) => (
          <ListRow
            key={at}
            title={option}
            subtitle={at === myChoice && 'Your vote'}
            value={`${Math.round((100 * counts[at]) / (total || 1))}%`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function Poll({ poll }) {
  const [choice, setChoice] = useState(null);
  const vote = useVote(poll.id);
  const requireSignIn = useRequireSignIn();

  if (poll.counts) return <PollResults poll={poll} />;
  return (
    <>
      <Choices options={poll.options} value={choice} onChange={setChoice} />
      <Button
        label="Vote"
        disabled={choice === null}
        busy={vote.isPending}
        onPress={() => requireSignIn(() => vote.mutate(choice))}
      />
    </>
  );
}
