import { REPORT_REASONS } from '@golf-community/rules/common/reports';
import { useState } from 'react';
import { useReport } from '../../../hooks/Circle/useModeration';
import { Button, OptionRow, RowGroup, Text } from '../../Common';

export default function ReportForm({ kind, id, author, reasons = REPORT_REASONS, onClose }) {
  const [reason, setReason] = useState(null);
  const report = useReport(kind, id, onClose);
  return (
    <>
      <Text tone="second">
        The editor reads every report. {author ? `${author.displayName} is not` : 'Nobody else is'} told who sent it.
      </Text>
      <RowGroup>
        {Object.entries(reasons).map(([value, label]) => (
          <OptionRow key={value} title={label} chosen={value === reason} onPress={() => setReason(value)} />
        ))}
      </RowGroup>
      <Button label="Send report" disabled={!reason} busy={report.isPending} onPress={() => report.mutate(reason)} />
    </>
  );
}
