import getPort from 'get-port';
import { DEFAULT_PORTS } from './stack.js';

/** Returns DEFAULT_PORTS, with a random free port in place of each one that is in use. */
export async function findFreePorts() {
  const ports = {};
  for (const [name, port] of Object.entries(DEFAULT_PORTS)) ports[name] = await getPort({ port });
  return ports;
}
