import { Button, Notice } from '../Common';

/** A long form's button, with the refusal of its `action` above it, where it cannot be out of sight. */
export default function SaveFooter({ action, ...button }) {
  return (
    <>
      {action.refusal ? <Notice tint="bad" message={action.refusal.message} /> : null}
      <Button busy={action.isPending} {...button} />
    </>
  );
}
