import Empty from './Empty';

/** Why something could not be shown. With no `error`, it is for want of a connection. */
export default function Failure({ error, onRetry }) {
  if (!error || error.kind === 'offline') {
    return (
      <Empty
        icon="cloud-off-outline"
        tint="neutral"
        title="No connection"
        message="This will load by itself as soon as you’re back online."
      />
    );
  }
  if (error.status === 403 || error.status === 404) {
    return <Empty icon="flag-off-outline" tint="neutral" title="Not available" message={error.message} />;
  }
  const action = { label: 'Try again', kind: 'secondary', onPress: onRetry };
  return (
    <Empty
      icon="cloud-alert-outline"
      tint="neutral"
      title="Couldn’t load this"
      message={error.message}
      action={action}
    />
  );
}
