import { networkInterfaces } from "node:os";

import { isPortListening } from "../backend/ports";

export const DEFAULT_API_PORT = 8410;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || "postgresql://localhost/hoistbook_dev";
}

/** Returns the port in the environment variable `variableName`; rejects if it is in use. */
export async function readFreePort(
  variableName: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const { env } = process;
  const port = Number(env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(
      `${variableName}=${env[variableName]} is not a port. Use 1 to 65535.`,
    );
  }
  if (await isPortListening(host, port)) {
    throw new Error(
      `Port ${port} is in use. Stop its process, or set ${variableName} to a free port.`,
    );
  }
  return port;
}

export function findLanAddress(): string {
  const address =
    process.env.HOISTBOOK_LAN_ADDRESS ||
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  if (!address) {
    throw new Error(
      "No LAN address was found. Join the phone's network, or set HOISTBOOK_LAN_ADDRESS.",
    );
  }
  return address;
}
