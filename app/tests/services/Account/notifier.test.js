import { QueryClient } from '@tanstack/react-query';
import { latestInboxQuery } from '../../../src/services/Account/inbox.api';
import { createInboxNotifier, createLocalNotifier } from '../../../src/services/Account/notifier.service';
import { authorise } from '../../../src/services/Common/http.service';
import { makeGolfer } from '../../support/app';

test('the in-process Notifier delivers only while it is registered and a handler is listening', () => {
  const notifier = createLocalNotifier();
  const heard = [];
  const stopListening = notifier.onNotification((note) => heard.push(note.text));

  notifier.fire({ text: 'Before registering' });
  notifier.register();
  notifier.fire({ text: 'Ana tagged you' });
  stopListening();
  notifier.fire({ text: 'After leaving' });
  expect(heard).toEqual(['Ana tagged you']);
});

test('the inbox Notifier delivers each new notification once, oldest first, and none from before it began', async () => {
  const [mei, ...askers] = await Promise.all(['Mei', 'Ana', 'Ben', 'Cho'].map((name) => makeGolfer(name)));
  const ask = (asker) => asker.post('/friendships', { toId: mei.id });
  const queryClient = new QueryClient();
  const poll = () => queryClient.fetchQuery(latestInboxQuery);
  const notifier = createInboxNotifier(queryClient);
  const heard = [];
  notifier.onNotification((note) => heard.push(note.text));

  authorise({ token: mei.token });
  await ask(askers[0]);
  const unregister = notifier.register();
  await poll();
  await ask(askers[1]);
  await ask(askers[2]);
  await poll();
  await poll();
  unregister();
  expect(heard).toEqual(['Ben wants to be friends', 'Cho wants to be friends']);
});
