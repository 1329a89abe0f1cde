/** The part of the Socket.IO 5 protocol that a viewer needs: text events over one WebSocket. */
const SOCKET_PATH = '/socket.io/?EIO=4&transport=websocket';
const PACKET_PREFIXES = {open: '0', ping: '2', pong: '3', connect: '40', event: '42'};
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
/** The server pings every 25 s, so a connection that is idle for longer has failed. */
const IDLE_TIMEOUT_MS = 35_000;

/** `listeners` maps event names, `connect` and `disconnect` to functions. Reconnects with backoff. */
export function openSocket(listeners) {
  let webSocket;
  let timerId;
  let retryCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function handlePacket({data: packet}) {
    restartTimer(handleDisconnect, IDLE_TIMEOUT_MS);
    if (packet.startsWith(PACKET_PREFIXES.open)) {
      webSocket.send(PACKET_PREFIXES.connect);
    } else if (packet.startsWith(PACKET_PREFIXES.ping)) {
      webSocket.send(PACKET_PREFIXES.pong);
    } else if (packet.startsWith(PACKET_PREFIXES.connect)) {
      retryCount = 0;
      listeners.connect();
    } else if (packet.startsWith(PACKET_PREFIXES.event)) {
      const [eventName, payload] = JSON.parse(packet.slice(PACKET_PREFIXES.event.length));
      listeners[eventName]?.(payload);
    }
  }

  function handleDisconnect() {
    closeSocket();
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    retryCount += 1;
    restartTimer(connectSocket, delayMs * (0.5 + Math.random()));
    listeners.disconnect();
  }

  function connectSocket() {
    webSocket = new WebSocket(window.location.origin.replace('http', 'ws') + SOCKET_PATH);
    webSocket.onmessage = handlePacket;
    webSocket.onclose = handleDisconnect;
    restartTimer(handleDisconnect, IDLE_TIMEOUT_MS);
  }

  function closeSocket() {
    clearTimeout(timerId);
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
  }

  function emitEvent(eventName, payload) {
    webSocket.send(PACKET_PREFIXES.event + JSON.stringify([eventName, payload]));
  }

  connectSocket();
  return {emitEvent, closeSocket};
}
