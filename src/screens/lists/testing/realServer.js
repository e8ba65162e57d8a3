import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../../../server/testing/listServerProcess.js');

/** Runs the real server and database for one test file. Call it at the top level. */
export function startRealServer() {
  let childProcess;
  let exitPromise;

  async function receiveResult() {
    const [message] = await Promise.race([once(childProcess, 'message'), exitPromise]);
    if (!childProcess.connected)
      throw new Error(`Server exited with code ${childProcess.exitCode}`);
    return message.result;
  }

  const server = {
    /** The server's clock, in epoch milliseconds. */
    timeMs: Date.parse('2027-01-11T10:00:00Z'),
    /** Runs a command of listServerProcess.js. Commands must not overlap. */
    runCommand(name, argument) {
      childProcess.send({ name, argument, timeMs: server.timeMs });
      return receiveResult();
    },
    /** Returns the response body of a request that is made outside any client's store. */
    async sendRequest({ token }, request) {
      const headers = { authorization: `Bearer ${token}` };
      return (await server.runCommand('sendRequest', { ...request, headers })).data;
    },
  };

  beforeAll(async () => {
    childProcess = fork(SCRIPT_PATH, { execArgv: [] });
    exitPromise = once(childProcess, 'exit');
    await receiveResult();
  });
  afterAll(async () => {
    if (childProcess.connected) childProcess.disconnect();
    await exitPromise;
  });
  return server;
}
