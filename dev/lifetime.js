/**
 * Runs `main(keep)`, where `keep(server)` takes anything with a `stop()`. The servers are stopped,
 * last first, when `main` ends or fails, or on Ctrl-C. `main` resolves to the exit code.
 */
export const runWithServers = async (main) => {
  const servers = [];
  let stopping;
  const stopAll = async (code) => {
    for (const server of servers) await server.stop();
    process.exit(code);
  };
  const finish = (code) => (stopping ??= stopAll(code));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => finish(130));

  const keep = (server) => {
    servers.unshift(server);
    return server;
  };

  try {
    await finish(await main(keep));
  } catch (error) {
    if (!stopping) console.error(error);
    await finish(1);
  }
};

export const untilInterrupted = () => new Promise(() => {});
