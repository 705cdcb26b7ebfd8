const WATCH = { role: 'watch' };

/** Has `holder` open a new pass that `host` makes for the event or round at `url`. */
export async function openNewPass(holder, host, url, job = WATCH) {
  const { secret } = await host.post(`${url}/passes`, job);
  return holder.post('/auth/pass', { secret });
}

/** A new visitor who has opened such a pass, with the methods of a golfer. */
export async function visit({ guest, withToken }, host, url, job) {
  const { token, holderId, pass } = await openNewPass(guest, host, url, job);
  return { id: holderId, token, pass, ...withToken(token) };
}

export const claimsIn = async (golfer, url) => (await golfer.get(`${url}/claims`)).items;

/** Sends `approve` or `decline` for the first claim that waits. */
export async function answerClaim(host, url, answer) {
  const [{ id }] = await claimsIn(host, url);
  return host.post(`${url}/claims/${id}/${answer}`);
}
