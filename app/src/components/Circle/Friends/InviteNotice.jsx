import { openSettings } from '../../../helpers/Device/phoneSettings.helper';
import { Button, Notice, Row } from '../../Common';

const EXPLANATIONS = {
  denied:
    'Contacts access is off. Allow it in Settings to choose someone to text. Your contacts never leave this phone.',
  browser: 'A browser cannot open your contacts. Copy the invitation into any chat, or invite from the phone app.',
  unreadable: 'That contact could not be read. Check in Settings that Golf Community may see them.',
  noNumber: 'That contact has no phone number. You can send the invitation another way.',
};

export default function InviteNotice({ invite: { obstacle, share, dismiss } }) {
  const settingsCanHelp = obstacle === 'denied' || obstacle === 'unreadable';
  return (
    <Notice tint="warning" icon="contacts-outline" message={EXPLANATIONS[obstacle]}>
      <Row wrap>
        {settingsCanHelp && <Button compact kind="secondary" label="Open settings" onPress={openSettings} />}
        <Button
          compact
          kind="secondary"
          label={obstacle === 'browser' ? 'Copy invitation' : 'Share invitation'}
          onPress={share}
        />
        <Button compact kind="quiet" label="Not now" onPress={dismiss} />
      </Row>
    </Notice>
  );
}
