import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

/** Starts a loopback proxy to `targetPort`. `setConnected(false)` cuts its connections and rejects new ones. */
export async function startTcpProxy(targetPort, roundTripMs = 0) {
  const sockets = new Set();
  let isConnected = true;

  function pipeSocket(source, destination) {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    source.setNoDelay();
    if (roundTripMs === 0) {
      source.pipe(destination);
    } else {
      source.on('data', (chunk) => setTimeout(() => destination.write(chunk), roundTripMs / 2));
      source.on('end', () => setTimeout(() => destination.end(), roundTripMs / 2));
    }
  }

  const server = createServer((clientSocket) => {
    if (!isConnected) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = connect(targetPort, LOOPBACK_HOST);
    pipeSocket(clientSocket, targetSocket);
    pipeSocket(targetSocket, clientSocket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function setConnected(nextIsConnected) {
    isConnected = nextIsConnected;
    if (!isConnected) {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  function stopProxy() {
    setConnected(false);
    server.close();
  }

  return { port: server.address().port, setConnected, stopProxy };
}
