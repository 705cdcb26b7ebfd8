import useNotificationToasts from '../../hooks/useNotificationToasts';

export default function NotificationToasts() {
  useNotificationToasts();
  return null;
}
