import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { useClaimLine, useClaims } from '../../../hooks/Account/useClaims';
import useSession from '../../../hooks/Account/useSession';
import { Button, Notice, Panel, PickerSheet, Row, Text } from '../../Common';

const HOSTS = { round: 'the round’s owner', tournament: 'the organiser' };

function Offer({ children }) {
  return (
    <Panel>
      <Text variant="strong">Playing in this?</Text>
      <Text variant="small" tone="second">
        Claim your card, to keep it in your history and count it for a handicap. No result changes.
      </Text>
      <Row wrap>{children}</Row>
    </Panel>
  );
}

function AccountsClaim({ shared, lines, own }) {
  const [waiting] = useClaims(shared);
  const claim = useClaimLine(shared);
  const [isChoosing, setChoosing] = useState(false);
  const asked = lines.find(({ id }) => id === (waiting?.entryId ?? waiting?.playerId));
  const choose = (label, kind) => <Button compact kind={kind} label={label} onPress={() => setChoosing(true)} />;

  return (
    <>
      {asked ? (
        <Notice
          message={`You have claimed the card of ${asked.name}. It is yours once ${HOSTS[shared.subject]} approves.`}
        >
          {choose('Choose another name', 'secondary')}
        </Notice>
      ) : (
        <Offer>
          {own && (
            <Button
              compact
              label={`Claim as ${own.name}`}
              busy={claim.isPending}
              onPress={() => claim.mutate(own.id)}
            />
          )}
          {own ? choose('Another name', 'quiet') : choose('Choose my name', 'secondary')}
        </Offer>
      )}
      <PickerSheet
        open={isChoosing}
        title="Which player are you?"
        options={lines.map(({ id, name }) => ({ value: id, label: name }))}
        value={asked?.id}
        onChange={claim.mutate}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

/** Offers a pass's holder one of these `lines` that have no account, and first the one that they said is their `own`. */
export default function ClaimPanel(claimable) {
  const navigation = useNavigation();
  const { user } = useSession();
  if (claimable.lines.length === 0) return null;
  if (!user.isVisitor) return <AccountsClaim {...claimable} />;
  const signIn = (params) => () => navigation.navigate(ROUTES.SIGN_IN, params);
  return (
    <Offer>
      <Button compact kind="secondary" label="Create an account" onPress={signIn({ mode: 'create' })} />
      <Button compact kind="quiet" label="I have one" onPress={signIn()} />
    </Offer>
  );
}
