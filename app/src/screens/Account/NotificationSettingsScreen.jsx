import { NOTIFICATION_TOPICS } from '@golf-community/rules/common/notifications';
import { Page, Panel, QueryState, SwitchRow, Text } from '../../components/Common';
import { useNotificationSettings, useNotificationTopic } from '../../hooks/Account/useInbox';

function TopicSwitch({ topic, muted }) {
  return <SwitchRow {...NOTIFICATION_TOPICS[topic]} {...useNotificationTopic(topic, muted)} />;
}

export default function NotificationSettingsScreen() {
  return (
    <Page title="Notifications">
      <QueryState query={useNotificationSettings()}>
        {({ muted }) => (
          <Panel>
            {Object.keys(NOTIFICATION_TOPICS).map((topic) => (
              <TopicSwitch key={topic} topic={topic} muted={muted} />
            ))}
          </Panel>
        )}
      </QueryState>
      <Text variant="small" tone="third">
        Notifications arrive in your inbox, and on screen while the app is open. What you turn off does neither.
      </Text>
    </Page>
  );
}
