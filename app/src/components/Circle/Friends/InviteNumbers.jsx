import { Button, Notice, Row } from '../../Common';

/** Shown even for one number, since iOS cannot open Messages while its contact picker is still closing. */
export default function InviteNumbers({ invite: { numbers, text, dismiss } }) {
  return (
    <Notice icon="message-text-outline" message="The invitation opens in your messages, for you to send.">
      <Row wrap>
        {numbers.map((number) => (
          <Button compact key={number} label={`Text ${number}`} onPress={() => text(number)} />
        ))}
        <Button compact kind="quiet" label="Not now" onPress={dismiss} />
      </Row>
    </Notice>
  );
}
