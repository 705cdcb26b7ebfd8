import { CANCEL_NOTICE_HOURS, isInTimeToCancel, MAX_PARTY, placesLeft } from '@golf-community/rules/booking/booking';
import { formatMoney } from '@golf-community/rules/booking/money';
import { useNavigation } from '@react-navigation/native';
import Bill from '../../components/Booking/Bill';
import StepDots from '../../components/Booking/StepDots';
import TeeTimePanel from '../../components/Booking/TeeTimePanel';
import { Button, Notice, Page, Panel, Stepper, SwitchRow, WaitingPage } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { deadlineText, placesText } from '../../helpers/Booking/teeTimeText.helper';
import { useConfirmSlot } from '../../hooks/Booking/useConfirmSlot';
import { useSlot } from '../../hooks/Booking/useTeeTimes';

const TITLE = 'Confirm booking';

/** The party may be larger than the places last seen, since only the server knows what is free now. */
function PartyChoice({ slot, party, onChange, disabled }) {
  const bind = (name) => ({ value: party[name], onChange: (value) => onChange({ [name]: value }), disabled });
  const placesHint =
    placesLeft(slot) > 0 && placesLeft(slot) < party.players ? `Only ${placesText(slot)}` : placesText(slot);
  return (
    <Panel>
      <Stepper label="Players" hint={placesHint} min={1} max={MAX_PARTY} {...bind('players')} />
      {slot.offersCaddie && (
        <SwitchRow label="Caddie" hint={formatMoney(slot.caddieFee, slot.currency)} {...bind('caddie')} />
      )}
      {slot.offersCarts && (
        <Stepper
          label="Carts"
          hint={`${formatMoney(slot.cartFee, slot.currency)} each`}
          max={MAX_PARTY}
          {...bind('carts')}
        />
      )}
    </Panel>
  );
}

/** Stands by the button, so that it cannot be scrolled past: the last try's outcome, or else the terms. */
function LastWord({ slot, party, refusal, isUnanswered, isUnsent }) {
  const navigation = useNavigation();
  const otherTimes = () =>
    navigation.popTo(ROUTES.SLOTS, { courseId: slot.courseId, date: slot.date, ...party }, { merge: true });

  if (refusal) {
    return (
      <Notice tint="bad" message={refusal.message}>
        <Button compact kind="secondary" label="Choose another time" onPress={otherTimes} />
      </Notice>
    );
  }
  if (isUnsent) return <Notice tint="warning" message="This is not booked. Try again when you have signal." />;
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

function ConfirmPage({ title, slot, firstParty }) {
  const { party, changeParty, total, refusal, isSending, isUnanswered, isUnsent, send } = useConfirmSlot(
    slot,
    firstParty,
  );
  const footer = (
    <>
      <LastWord slot={slot} party={party} refusal={refusal} isUnanswered={isUnanswered} isUnsent={isUnsent} />
      <Button label={`Confirm · ${formatMoney(total, slot.currency)}`} busy={isSending} onPress={send} />
    </>
  );

  return (
    <Page title={title} pinned={<StepDots step="confirm" />} footer={footer}>
      <TeeTimePanel teeTime={slot} status={isSending || isUnanswered ? 'pending' : undefined} />
      <PartyChoice slot={slot} party={party} onChange={changeParty} disabled={isSending} />
      <Bill prices={slot} party={party} note="Nothing to pay now. You pay at the course." />
    </Page>
  );
}

export default function ConfirmSlotScreen({ route }) {
  const { slotId, players, caddie = false, carts } = route.params;
  const slot = useSlot(slotId);
  if (!slot.data) return <WaitingPage title={TITLE} query={slot} />;
  return (
    <ConfirmPage
      key={slotId}
      title={TITLE}
      slot={slot.data}
      firstParty={{ players: players || 1, caddie, carts: carts || 0 }}
    />
  );
}
