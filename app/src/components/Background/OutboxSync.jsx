import useOutboxSync from '../../hooks/useOutboxSync';

export default function OutboxSync() {
  useOutboxSync();
  return null;
}
