import { PlainGolferRow } from '../../components/Circle/Friends/GolferRow';
import { Button, Empty, Page, PagedList, Panel } from '../../components/Common';
import { useBlocked, useUnblock } from '../../hooks/Circle/useModeration';

function BlockedRow({ golfer }) {
  const unblock = useUnblock(golfer);
  const button = (
    <Button
      compact
      kind="secondary"
      label="Unblock"
      aria-label={`Unblock ${golfer.displayName}`}
      busy={unblock.isPending}
      onPress={() => unblock.mutate()}
    />
  );
  return (
    <Panel flush>
      <PlainGolferRow golfer={golfer} trailing={button} />
    </Panel>
  );
}

export default function BlockedScreen() {
  return (
    <Page title="Blocked golfers" scroll={false}>
      <PagedList
        query={useBlocked()}
        renderItem={(golfer) => <BlockedRow golfer={golfer} />}
        whenEmpty={
          <Empty
            icon="cancel"
            title="Nobody is blocked"
            message="To block someone, tap the three dots beside their name."
          />
        }
      />
    </Page>
  );
}
