import { lineOf } from '@golf-community/rules/round/roundRights';
import { useState } from 'react';
import { Button, Page, QueryState, SwitchRow } from '../../components/Common';
import RoundPoster from '../../components/Rounds/Summary/RoundPoster';
import TagFriendsRow from '../../components/Rounds/TagFriendsRow';
import { ROUTES } from '../../constants/routes.constants';
import { hasStakes } from '../../helpers/Games/stakes.helper';
import { featuredLine } from '../../helpers/Rounds/featuredLine.helper';
import useSession from '../../hooks/Account/useSession';
import useShareRound from '../../hooks/Rounds/useShareRound';
import { useRound } from '../../hooks/Scoring/useKeptRounds';

export default function ShareRoundScreen({ route, navigation }) {
  const round = useRound(route.params.roundId);
  const { user } = useSession();
  const { posterRef, taggedIds, setTaggedIds, share, isBusy } = useShareRound(round.data);
  const [showsPayments, setShowsPayments] = useState(false);
  const label = taggedIds.length > 0 ? `Share and tag ${taggedIds.length}` : 'Share image';

  return (
    <Page
      title="Share"
      footer={round.data && <Button icon="export-variant" label={label} busy={isBusy} onPress={share} />}
    >
      <QueryState query={round}>
        {(card) => (
          <>
            <TagFriendsRow value={taggedIds} onChange={setTaggedIds} />
            {hasStakes(card) && (
              <SwitchRow label="Show who pays whom" value={showsPayments} onChange={setShowsPayments} />
            )}
            <RoundPoster
              ref={posterRef}
              showsPayments={showsPayments}
              card={card}
              player={featuredLine(card, user.id)}
            />
            {lineOf(card, user.id)?.finished && (
              <Button
                kind="secondary"
                icon="pencil-outline"
                label="Post to your circle"
                onPress={() => navigation.navigate(ROUTES.COMPOSE, { roundId: card.id })}
              />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
