import { randomUUID } from 'node:crypto';
import { http } from '../../src/services/Common/http.service';
import { createScorekeeper } from '../../src/services/Scoring/scorekeeper.service';

const PARS = [4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 3, 5, 4];
const TEE = {
  id: randomUUID(),
  name: 'White',
  courseRating: 72,
  slope: 113,
  holes: PARS.map((par, i) => ({ number: i + 1, par, strokeIndex: i + 1 })),
};

export const roundFor = (...golfers) => ({
  courseName: 'Sample Links',
  mode: 'individual',
  players: golfers.map(({ user }) => ({ userId: user.id, name: user.displayName, index: null, tee: TEE })),
});

const noSignal = () => Object.assign(new Error('No signal'), { isFinal: false });
const forever = () => new Promise(() => {});

/**
 * The phone's scorekeeper against the real server, with its own disk and a network that misbehaves on demand: `faults`
 * are used up one a request, and one that meets a delay waits in `delayed` to arrive out of turn.
 * `restart()` kills the app wherever it is and opens it again on the same disk.
 */
export async function openPhone(golfer, disk = new Map()) {
  const phone = { disk, token: golfer.token, hasSignal: true, faults: [], delayed: [], requests: new Set() };

  async function request(config) {
    if (!phone.hasSignal) throw noSignal();
    const fault = phone.faults.shift();
    if (fault === 'login page') return { status: 200, data: '<html>Welcome to the clubhouse</html>', headers: {} };
    const send = () =>
      http.request({ ...config, headers: { ...config.headers, Authorization: `Bearer ${phone.token}` } });
    if (fault === 'delay') {
      phone.delayed.push(send);
      throw noSignal();
    }
    if (fault === 'duplicate') await send();
    const response = await send();
    if (fault === 'lost reply') throw noSignal();
    return response;
  }

  function tracked(config) {
    const sending = request(config).finally(() => phone.requests.delete(sending));
    phone.requests.add(sending);
    return sending;
  }

  let life;
  phone.restart = async () => {
    phone.keeper?.outbox.stop();
    const thisLife = (life = {});
    const whileAlive =
      (work) =>
      (...args) =>
        life === thisLife ? Promise.resolve(work(...args)) : forever();
    const storage = {
      getAllKeys: whileAlive(() => [...disk.keys()]),
      multiGet: whileAlive((keys) => keys.map((key) => [key, disk.get(key)])),
      setItem: whileAlive((key, text) => disk.set(key, text)),
      removeItem: whileAlive((key) => disk.delete(key)),
    };
    const userId = golfer.user.id;
    phone.keeper = createScorekeeper({ userId, storage, http: { request: whileAlive(tracked) }, newId: randomUUID });
    await phone.keeper.loading;
    phone.keeper.outbox.start();
  };

  /** Brings back the signal, sends everything and fetches the round. */
  phone.reconnect = async (roundId) => {
    Object.assign(phone, { hasSignal: true, faults: [] });
    // The first may be a try that was already failing.
    await phone.keeper.outbox.flush();
    await phone.keeper.outbox.flush();
    if (roundId) await phone.keeper.refresh(roundId);
  };

  phone.score = (card, number, strokes, player = 0) =>
    phone.keeper.act(card.id, { type: 'score', number, scores: [{ playerId: card.players[player].id, strokes }] });

  await phone.restart();
  openPhones.push(phone);
  return phone;
}

const openPhones = [];
afterEach(() => openPhones.splice(0).forEach((phone) => phone.keeper.outbox.stop()));
