import { createRemoteJWKSet, decodeJwt, errors, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { conflict, noSession } from '../../http/refusals.js';

const DISCOVERY_PATIENCE_MS = 3000;
const DISCOVERY_KEPT_MS = 60 * 60_000;
const CLOCK_DRIFT_SECONDS = 60;
const OLDEST_TOKEN = '10 minutes';

const endpoint = z.url({ protocol: /^https?$/ });

export const signInRefused = () => noSession('That sign-in could not be confirmed. Try again.');

async function discover(issuer) {
  const address = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(address, { signal: AbortSignal.timeout(DISCOVERY_PATIENCE_MS) });
  const published = z
    .object({
      issuer: z.literal(issuer),
      authorization_endpoint: endpoint,
      token_endpoint: endpoint,
      jwks_uri: endpoint,
    })
    .parse(await response.json());
  return {
    endpoints: { authorizationEndpoint: published.authorization_endpoint, tokenEndpoint: published.token_endpoint },
    keys: createRemoteJWKSet(new URL(published.jwks_uri)),
  };
}

function claimedBy(idToken) {
  try {
    return decodeJwt(idToken);
  } catch {
    throw signInRefused();
  }
}

/** The operator's OpenID providers. Only their addresses are ever fetched, whatever a token says. */
export function openIdProviders({ config, log }) {
  const providers = config.OPENID_PROVIDERS;
  const discovered = new LRUCache({
    max: providers.length + 1,
    ttl: DISCOVERY_KEPT_MS,
    allowStaleOnFetchRejection: true,
    fetchMethod: discover,
  });

  async function reach({ name, issuer }) {
    try {
      return await discovered.fetch(issuer);
    } catch (error) {
      log.warn({ err: error }, `The sign-in provider ${name} did not answer with its OpenID configuration`);
      return null;
    }
  }

  /** Those that answer, each with what the app needs to send a golfer there. */
  async function offered() {
    const reached = await Promise.all(providers.map(reach));
    return providers.flatMap((provider, at) => (reached[at] ? { ...provider, ...reached[at].endpoints } : []));
  }

  /** The token's issuer and subject, if a provider signed it just now, for this app and this nonce. */
  async function verify({ idToken, nonce }) {
    const { iss, aud, azp } = claimedBy(idToken);
    // A token with several audiences names the app that asked for it in `azp`.
    const audiences = [aud].flat();
    const holder = audiences.length > 1 ? azp : audiences[0];
    const provider = providers.find(({ issuer, clientId }) => issuer === iss && clientId === holder);
    if (!provider) throw signInRefused();

    const unreachable = conflict('provider_unreachable', `${provider.name} is not answering. Try again in a moment.`);
    const published = await reach(provider);
    if (!published) throw unreachable;
    const { payload } = await jwtVerify(idToken, published.keys, {
      issuer: provider.issuer,
      audience: provider.clientId,
      requiredClaims: ['exp'],
      maxTokenAge: OLDEST_TOKEN,
      clockTolerance: CLOCK_DRIFT_SECONDS,
    }).catch((error) => {
      throw error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout) ? signInRefused() : unreachable;
    });
    if (payload.nonce !== nonce || !payload.sub) throw signInRefused();
    return { issuer: provider.issuer, subject: payload.sub, authTime: payload.auth_time };
  }

  return { offered, verify };
}
