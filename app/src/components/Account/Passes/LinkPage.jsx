import { passLink } from '@golf-community/rules/common/passes';
import { useState } from 'react';
import { API_URL } from '../../../config';
import { confirm } from '../../../helpers/Device/confirm.helper';
import { shareText } from '../../../helpers/Device/shareText.helper';
import { useEndPasses, useNewPass } from '../../../hooks/Account/usePasses';
import { Button, ChipChoice, Empty, Page, Panel, QueryState, Skeleton, Text } from '../../Common';
import QrCode from './QrCode';

const EVERY_LINK = 'End scoring links too';

const QUESTIONS = {
  watch: {
    title: 'End the link?',
    message: 'Every watching link that you have sent, shown or printed for this stops working.',
    otherLabel: EVERY_LINK,
  },
  score: {
    title: 'End this card’s link?',
    message:
      'Every code for this card stops working, printed ones too. Unsent holes stay on their phone until it opens a new one.',
  },
};

function LiveLink({ shared, link: { job, tv, heading, about, invitation }, ending, children, ...page }) {
  const pass = useNewPass(shared, job);
  const url = pass.data && passLink(API_URL, pass.data.secret, { tv });
  const send = () => shareText(`${invitation} ${url}`);

  async function askToEnd() {
    const answer = await confirm({ ...QUESTIONS[job.role], confirmLabel: 'End it', destructive: true });
    if (answer) ending.mutate(answer === EVERY_LINK ? {} : job);
  }

  return (
    <Page
      {...page}
      footer={<Button icon="share-variant-outline" label="Send the link" disabled={!url} onPress={send} />}
    >
      {children}
      <QueryState query={pass} skeleton={<Skeleton count={2} />}>
        {() => (
          <>
            <Panel>
              <Text role="heading" aria-level={2} variant="subheading" centred>
                {heading}
              </Text>
              <QrCode text={url} />
              <Text variant="caption" tone="third" centred selectable>
                {url}
              </Text>
            </Panel>
            <Text variant="small" tone="second">
              {about}
            </Text>
          </>
        )}
      </QueryState>
      {(url || pass.error?.code === 'too_many_passes') && (
        <Button kind="quietDanger" label="End the link" busy={ending.isPending} onPress={askToEnd} />
      )}
    </Page>
  );
}

/**
 * Makes, shows and ends the links to something `shared`. Each of `links` has a `job` as the API takes it, the words
 * `label`, `heading`, `about` and `invitation`, and `tv` if it opens on the clubhouse screen.
 */
export default function LinkPage({ shared, links, ...page }) {
  const [chosen, setChosen] = useState();
  const ending = useEndPasses(shared);
  const link = links.find(({ label }) => label === chosen) ?? links[0];
  const options = links.map(({ label }) => ({ label, value: label }));

  if (ending.isSuccess) {
    return (
      <Page {...page} footer={<Button label="Make a new link" onPress={ending.reset} />}>
        <Empty
          icon="link-variant-off"
          tint="neutral"
          title="The link has ended"
          message="Whoever had it now needs a new one."
        />
      </Page>
    );
  }
  return (
    <LiveLink {...{ shared, link, ending }} {...page}>
      {links.length > 1 && <ChipChoice scroll label="Link" options={options} value={link.label} onChange={setChosen} />}
    </LiveLink>
  );
}
