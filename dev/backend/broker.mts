/**
 * The development MQTT broker. The server connects over loopback TCP and is trusted.
 * Devices connect over WebSockets and can only subscribe to the topics granted to them.
 */
import { createServer } from "node:net";

import { Aedes, type Client, type Connection } from "aedes";
import { createWebSocketStream, WebSocketServer } from "ws";

const CONTROL_TOPIC = "control/access";

interface Grant {
  password: string;
  topics: string[];
}

interface AccessCommand {
  username: string;
  /** Null revokes the user's access. */
  grant: Grant | null;
}

const grantsByUsername = new Map<string, Grant>();
const usernamesByClient = new Map<Client, string>();
const serverConnections = new WeakSet<Connection>();

function applyAccessCommand({ username, grant }: AccessCommand): void {
  if (grant) {
    grantsByUsername.set(username, grant);
    return;
  }
  grantsByUsername.delete(username);
  for (const [client, clientUsername] of usernamesByClient) {
    if (clientUsername === username) client.close();
  }
}

const broker = await Aedes.createBroker({
  authenticate(client, username = "", password, done) {
    if (serverConnections.has(client.conn)) return done(null, true);
    const grant = grantsByUsername.get(username);
    if (!grant || grant.password !== password?.toString())
      return done(null, false);
    usernamesByClient.set(client, username);
    done(null, true);
  },

  authorizeSubscribe(client, subscription, done) {
    const grant = grantsByUsername.get(usernamesByClient.get(client) ?? "");
    done(
      null,
      grant?.topics.includes(subscription.topic) ? subscription : null,
    );
  },

  authorizePublish(client, packet, done) {
    if (!client || !serverConnections.has(client.conn)) {
      return done(
        new Error(`A device cannot publish to topic=${packet.topic}`),
      );
    }
    // This hook runs before the acknowledgement, which the server waits for.
    if (packet.topic === CONTROL_TOPIC) {
      applyAccessCommand(JSON.parse(packet.payload.toString()));
    }
    done();
  },
});
broker.on("clientDisconnect", (client) => usernamesByClient.delete(client));

createServer({ noDelay: true }, (socket) => {
  serverConnections.add(socket);
  broker.handle(socket);
}).listen(Number(process.env.MQTT_PORT), "127.0.0.1");

new WebSocketServer({
  host: process.env.MQTT_WEBSOCKET_HOST ?? "127.0.0.1",
  port: Number(process.env.MQTT_WEBSOCKET_PORT),
}).on("connection", (socket, request) => {
  const stream = createWebSocketStream(socket);
  // aedes writes each field of a packet separately. Like Mosquitto, send them as one frame.
  stream._writev = (chunks, callback) =>
    socket.send(Buffer.concat(chunks.map(({ chunk }) => chunk)), callback);
  broker.handle(stream, request);
});
