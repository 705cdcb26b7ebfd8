/** What a log line may hold. A query string can carry a signed link, and a database error's detail a whole row. */
export const withoutSecrets = {
  req: ({ method, url, ip }) => ({ method, path: url.split('?')[0], ip }),
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};
