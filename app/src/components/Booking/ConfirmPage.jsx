import { CANCEL_NOTICE_HOURS, isInTimeToCancel } from '@golf-community/rules/booking/booking';
import { formatMoney } from '@golf-community/rules/booking/money';
import { useNavigation } from '@react-navigation/native';
import { deadlineText } from '../../helpers/Booking/teeTimeText.helper';
import useConfirmSlot from '../../hooks/Booking/useConfirmSlot';
import { Button, Notice, Page } from '../Common';
import Bill from './Bill';
import PartyChoice from './PartyChoice';
import StepDots from './StepDots';
import TeeTimeCard from './TeeTimePanel';

/** Stands by the button, so that it cannot be scrolled past: the last try's outcome, or else the terms. */
function LastWord({ slot, party, refusal, isUnanswered }) {
  const navigation = useNavigation();
  const otherTimes = () =>
    navigation.popTo('Slots', { courseId: slot.courseId, date: slot.date, ...party }, { merge: true });

  if (refusal) {
    return (
      <Notice tint="bad" message={refusal.message}>
        <Button compact kind="secondary" label="Choose another time" onPress={otherTimes} />
      </Notice>
    );
  }
  if (isUnanswered) {
    return (
      <Notice
        tint="warning"
        message="This may or may not be booked. Trying again, or choosing another time, won’t book twice."
      />
    );
  }
  if (isInTimeToCancel(slot, new Date())) {
    return <Notice icon="calendar-check-outline" message={`You can cancel until ${deadlineText(slot)}.`} />;
  }
  return (
    <Notice tint="warning" message={`This starts within ${CANCEL_NOTICE_HOURS} hours, so it cannot be cancelled.`} />
  );
}

export default function ConfirmPage({ title, slot, firstParty }) {
  const { party, changeParty, total, refusal, isSending, isUnanswered, send } = useConfirmSlot(slot, firstParty);
  const footer = (
    <>
      <LastWord slot={slot} party={party} refusal={refusal} isUnanswered={isUnanswered} />
      <Button label={`Confirm · ${formatMoney(total, slot.currency)}`} busy={isSending} onPress={send} />
    </>
  );

  return (
    <Page title={title} pinned={<StepDots step="confirm" />} footer={footer}>
      <TeeTimeCard teeTime={slot} status={isSending || isUnanswered ? 'pending' : undefined} />
      <PartyChoice slot={slot} party={party} onChange={changeParty} disabled={isSending} />
      <Bill prices={slot} party={party} note="Nothing to pay now. You pay at the course." />
    </Page>
  );
}
