import ConfirmPage from '../../components/Booking/ConfirmPage';
import WaitingPage from '../../components/Common/WaitingPage';
import { useSlot } from '../../hooks/Booking/useSlots';

const TITLE = 'Confirm booking';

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
