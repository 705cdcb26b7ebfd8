import { useState } from 'react';
import { useBlock } from '../../../hooks/Circle/useModeration';
import { Button, ListRow, RowGroup, Sheet, Text } from '../../Common';
import ReportForm from './ReportForm';

function Offer({ kind, author, onChoose }) {
  return (
    <RowGroup>
      <ListRow icon="flag-outline" title={`Report this ${kind}`} onPress={() => onChoose('report')} />
      <ListRow icon="cancel" tint="bad" title={`Block ${author.displayName}`} onPress={() => onChoose('block')} />
    </RowGroup>
  );
}

function Block({ author, onBlocked, onClose }) {
  const block = useBlock(author, () => {
    onClose();
    onBlocked?.();
  });
  return (
    <>
      <Text tone="second">
        You will stop seeing each other&apos;s posts, comments, reviews, tips and rounds, and any friendship ends. Cards
        and tournaments that you share stay as they are.
      </Text>
      <Text tone="second">They leave any group that you own, and you leave any that they own.</Text>
      <Text tone="second">They are not told. You can unblock them from your profile.</Text>
      <Button kind="danger" label="Block" busy={block.isPending} onPress={() => block.mutate()} />
    </>
  );
}

/** Its steps share one sheet, since iOS will not show a dialog while another is closing. */
export default function MoreSheet(props) {
  const [step, setStep] = useState('offer');
  const { kind, author, onClose } = props;
  const [Step, title] = {
    offer: [Offer, author.displayName],
    report: [ReportForm, `Report this ${kind}`],
    block: [Block, `Block ${author.displayName}?`],
  }[step];
  return (
    <Sheet title={title} onClose={onClose}>
      <Step {...props} onChoose={setStep} />
    </Sheet>
  );
}
