import { MAX_TAGS } from '@golf-community/rules/notifications';
import { Button, Page, QueryState, Section, Text } from '../../components/Common';
import FriendChecklist from '../../components/Friends/FriendChecklist';
import RoundPoster from '../../components/Rounds/RoundPoster';
import { featuredLine } from '../../helpers/featuredLine.helper';
import useRound from '../../hooks/useRound';
import useSession from '../../hooks/useSession';
import useShareRound from '../../hooks/useShareRound';

export default function ShareRoundScreen({ route }) {
  const round = useRound(route.params.roundId);
  const { user } = useSession();
  const { posterRef, taggedIds, setTaggedIds, share, isBusy } = useShareRound(round.data);
  const label = taggedIds.length > 0 ? `Share and tag ${taggedIds.length}` : 'Share image';

  return (
    <Page
      title="Share"
      footer={round.data && <Button icon="export-variant" label={label} busy={isBusy} onPress={share} />}
    >
      <QueryState query={round}>
        {(card) => (
          <>
            <RoundPoster ref={posterRef} card={card} player={featuredLine(card, user.id)} />
            <Section title="Tag friends">
              <Text variant="small" tone="third">
                They are told, and can open this round even if it is private.
              </Text>
              <FriendChecklist value={taggedIds} onChange={setTaggedIds} max={MAX_TAGS} />
            </Section>
          </>
        )}
      </QueryState>
    </Page>
  );
}
