import { COURSE_REPORT_REASONS } from '@golf-community/rules/common/reports';
import { useState } from 'react';
import useRequireSignIn from '../../hooks/Account/useRequireSignIn';
import ReportForm from '../Circle/Moderation/ReportForm';
import { ListRow, Sheet } from '../Common';

/** `kind` is `course` or `tee`. */
export default function ReportRow({ kind, id }) {
  const requireSignIn = useRequireSignIn();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const title = `Report this ${kind}`;
  return (
    <>
      <ListRow icon="flag-outline" tint="neutral" title={title} onPress={() => requireSignIn(() => setOpen(true))} />
      <Sheet open={isOpen} title={title} onClose={close}>
        <ReportForm kind={kind} id={id} reasons={COURSE_REPORT_REASONS} onClose={close} />
      </Sheet>
    </>
  );
}
