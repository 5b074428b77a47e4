import { io, type Socket } from 'socket.io-client';
import type { Notification } from '@/domain/contract/notifications';
import type { ServerEvents, Topic } from '@/domain/contract/realtime';
import { onReconnect } from '@/stores/connection';
import { setServerTime } from '@/stores/serverClock';
import { currentToken, endSignIn } from '@/stores/signIn';
import { checkConnection } from './reachability';
import { serverUrl } from './serverUrl';

const LONGEST_BACKOFF_MS = 30_000;

const notificationListeners = new Set<(notification: Notification) => void>();

/** Calls back with each new notification of whoever is signed in. Returns the way to stop. */
export function onNotification(listener: (notification: Notification) => void): () => void {
  notificationListeners.add(listener);
  return () => notificationListeners.delete(listener);
}

interface Handlers {
  /** Anything may have changed while the socket was down. */
  onConnect: () => void;
  onChanged: (topics: Topic[]) => void;
}

/** Holds a socket open for one sign-in, until the returned function is called. */
export function openSocket(token: string, { onConnect, onChanged }: Handlers): () => void {
  const socket: Socket<ServerEvents> = io(serverUrl(), {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: LONGEST_BACKOFF_MS,
  });
  socket.on('connect', onConnect);
  socket.on('time', setServerTime);
  socket.on('changed', onChanged);
  socket.on('notification', (notification) => {
    onChanged(['notifications']);
    notificationListeners.forEach((listener) => listener(notification));
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'not_signed_in' && token === currentToken()) endSignIn('expired');
  });
  socket.on('disconnect', (reason) => {
    // socket.io does not retry this one, and the retry is how we learn that the sign-in has ended.
    if (reason === 'io server disconnect') socket.connect();
    else if (reason !== 'io client disconnect') checkConnection();
  });
  const stopWaiting = onReconnect(() => {
    if (!socket.connected) socket.disconnect().connect();
  });
  return () => {
    stopWaiting();
    socket.disconnect();
  };
}
