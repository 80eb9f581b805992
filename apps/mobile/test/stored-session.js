/** The storage entries of an app that is signed in as `user`. Jest and the browser tests both start from them. */
function createStoredSession({ baseUrl, serverInfo, user, token }) {
  const { id, name, version } = serverInfo;
  const server = {
    id,
    name,
    version,
    baseUrl,
    lastReachableAt: new Date().toISOString(),
    accounts: [{ ...user, isSignedIn: true }],
  };
  return {
    durable: { servers: JSON.stringify({ servers: [server], activeServerId: id, activeAccountId: user.id }) },
    secure: { [`token.${id}.${user.id}`]: token },
  };
}

module.exports = { createStoredSession };
