import { markerOf } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  Avatar,
  Button,
  Empty,
  ListRow,
  Page,
  Panel,
  RowGroup,
  Section,
  Skeleton,
  Text,
  WaitingPage,
} from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { landingOf } from '../../helpers/Account/pass.helper';
import { dotted } from '../../helpers/Common/wording.helper';
import { linkFragment } from '../../helpers/Device/linkFragment.helper';
import { useOpenedPass } from '../../hooks/Account/usePasses';
import useSession from '../../hooks/Account/useSession';
import { useRound, useRoundAction } from '../../hooks/Scoring/useKeptRounds';
import VisitorProvider from '../../providers/VisitorProvider';

/** Takes this screen's place, so that the secret leaves the address bar and Back leads to the Score tab. */
function Landing({ pass, tv }) {
  const navigation = useNavigation();
  useEffect(() => {
    const [name, params] = landingOf(pass, tv);
    const tabs = { name: ROUTES.TABS, state: { routes: [{ name: ROUTES.SCORE }] } };
    navigation.reset({ routes: [tabs, { name, params }] });
  }, [navigation, pass, tv]);
  return (
    <Page>
      <Skeleton />
    </Page>
  );
}

function WhoIsMarking({ pass }) {
  const round = useRound(pass.roundId);
  const attempt = useRoundAction(pass.roundId);
  const { user } = useSession();
  const [isOnlyMarking, setOnlyMarking] = useState(false);
  const card = round.data;
  const isUnnamed = card && markerOf(card, user.id)?.playerId === null;
  if (isOnlyMarking || !isUnnamed) return <Landing pass={pass} />;

  return (
    <Page title="Keep score" closes>
      <Panel dark>
        <Text variant="eyebrow" tone="sky">
          No account needed
        </Text>
        <Text role="heading" aria-level={2} variant="title" tone="onDark">
          {pass.title}
        </Text>
        <Text variant="small" tone="onDarkSecond">
          {dotted([
            card.tournamentId && card.courseName,
            card.mode === 'group' && `Card ${pass.card}`,
            `From hole ${card.order[0]}`,
          ])}
        </Text>
      </Panel>
      <Section title="Which player are you?">
        <RowGroup>
          {card.players
            .filter((player) => player.card === pass.card)
            .map(({ id, name }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                label={`I’m ${name}`}
                onPress={() => attempt({ type: 'nameMarker', playerId: id })}
              />
            ))}
        </RowGroup>
        <Text variant="small" tone="third">
          You can score for everyone on the card. Your name goes beside any change that you make.
        </Text>
      </Section>
      <Button kind="quiet" label="I’m not playing, only marking" onPress={() => setOnlyMarking(true)} />
    </Page>
  );
}

const DeadEnd = (words) => (
  <Page>
    <Empty icon="link-variant-off" tint="neutral" {...words} />
  </Page>
);

function Opening({ secret, tv }) {
  const opened = useOpenedPass(secret);
  const { visitor } = useSession();
  const pass = opened.data;
  if (opened.error?.isFinal && opened.error.status !== 401) {
    return <DeadEnd title="This link doesn’t open" message={opened.error.message} />;
  }
  if (!pass) return <WaitingPage query={opened} />;
  if (!visitor || !pass.roundId) return <Landing pass={pass} tv={tv} />;
  return (
    <VisitorProvider>
      <WhoIsMarking pass={pass} />
    </VisitorProvider>
  );
}

export default function PassScreen({ route }) {
  const secret = useSyncExternalStore(linkFragment.subscribe, linkFragment.get);
  if (!secret) {
    return <DeadEnd title="This link is incomplete" message="Open it again from the message, or scan the code." />;
  }
  return <Opening key={secret} secret={secret} tv={Boolean(route.params?.tv)} />;
}
