import { MAX_PARTY, placesLeft } from '@golf-community/rules/booking/booking';
import { formatMoney } from '@golf-community/rules/booking/money';
import { placesText } from '../../helpers/Booking/teeTimeText.helper';
import { Card, Stepper, SwitchRow } from '../Common';

/** The party may be larger than the places last seen, since only the server knows what is free now. */
export default function PartyChoice({ slot, party, onChange, disabled }) {
  const bind = (name) => ({ value: party[name], onChange: (value) => onChange({ [name]: value }), disabled });
  const room = placesLeft(slot) > 0 && placesLeft(slot) < party.players ? `Only ${placesText(slot)}` : placesText(slot);
  return (
    <Card>
      <Stepper label="Players" hint={room} min={1} max={MAX_PARTY} {...bind('players')} />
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
    </Card>
  );
}
