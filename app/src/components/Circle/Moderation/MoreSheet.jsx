import { REPORT_REASONS } from '@golf-community/rules/common/reports';
import { useState } from 'react';
import { useBlock, useReport } from '../../../hooks/Circle/useModeration';
import { Button, ListRow, OptionRow, RowGroup, Sheet, Text } from '../../Common';

function Offer({ kind, author, onChoose }) {
  return (
    <RowGroup>
      <ListRow icon="flag-outline" title={`Report this ${kind}`} onPress={() => onChoose('report')} />
      <ListRow icon="cancel" tint="bad" title={`Block ${author.displayName}`} onPress={() => onChoose('block')} />
    </RowGroup>
  );
}

function Report({ kind, id, author, onClose }) {
  const [reason, setReason] = useState(null);
  const report = useReport(kind, id, onClose);
  return (
    <>
      <Text tone="second">The editor reads every report. {author.displayName} is not told who sent it.</Text>
      <RowGroup>
        {Object.entries(REPORT_REASONS).map(([value, label]) => (
          <OptionRow key={value} title={label} chosen={value === reason} onPress={() => setReason(value)} />
        ))}
      </RowGroup>
      <Button label="Send report" disabled={!reason} busy={report.isPending} onPress={() => report.mutate(reason)} />
    </>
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
        You will stop seeing each other&apos;s posts, comments, reviews and rounds, and any friendship ends. Cards and
        tournaments that you share stay as they are.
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
    report: [Report, `Report this ${kind}`],
    block: [Block, `Block ${author.displayName}?`],
  }[step];
  return (
    <Sheet title={title} onClose={onClose}>
      <Step {...props} onChoose={setStep} />
    </Sheet>
  );
}
