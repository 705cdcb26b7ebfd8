import { OAuth2Server } from 'oauth2-mock-server';

/** A real OpenID provider on loopback. `setting` is its row of OPENID_PROVIDERS. */
export async function startOpenIdProvider(name = 'Sample ID') {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;
  const setting = { name, issuer: server.issuer.url, clientId: 'golf-community' };

  return {
    setting,
    service: server.service,
    stop: () => server.stop(),
    signToken: (claims) =>
      server.issuer.buildToken({
        scopesOrTransform: (_header, payload) => Object.assign(payload, { aud: setting.clientId }, claims),
      }),
  };
}
