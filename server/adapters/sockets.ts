import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import type { Notification } from '../../domain/contract/notifications';
import type { ServerEvents, Topic } from '../../domain/contract/realtime';

/** User ids, or a whole group. */
export type Audience = readonly string[] | 'staff' | 'everyone';

export type Identify = (token: string) => Promise<{ id: string; staff: number } | undefined>;

export interface Sockets {
  listen: (server: HttpServer, identify: Identify) => void;
  push: (notification: Notification) => void;
  announce: (audience: Audience, topics: Topic[]) => void;
  /** Makes a member's open sockets follow their sign-ins and roles as they now are. */
  recheck: (userId: string) => Promise<void>;
  close: () => Promise<void>;
}

const STAFF_ROOM = 'staff';
const BROADCAST_GAP = 1000;

export function createSockets(clock: () => number): Sockets {
  const io = new Server<object, ServerEvents>({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });
  const { rooms } = io.sockets.adapter;
  let identify: Identify = async () => undefined;

  async function admit(socket: Socket<object, ServerEvents>): Promise<boolean> {
    const member = await identify(String(socket.handshake.auth.token));
    if (!member) return false;
    for (const room of socket.rooms) if (room !== socket.id) await socket.leave(room);
    await socket.join(member.staff ? [member.id, STAFF_ROOM] : member.id);
    return true;
  }

  const unsent = new Set<Topic>();
  let resting = false;

  /** Every open app refetches on one of these, so after the first, a burst is gathered into one a second. */
  function broadcast(topics: Topic[] = []): void {
    for (const topic of topics) unsent.add(topic);
    if (resting || unsent.size === 0) return;
    io.emit('changed', [...unsent]);
    unsent.clear();
    resting = true;
    setTimeout(() => {
      resting = false;
      broadcast();
    }, BROADCAST_GAP).unref();
  }

  io.use((socket, next) => {
    admit(socket).then(
      (admitted) => next(admitted ? undefined : new Error('not_signed_in')),
      // A dropped connection is retried by the app, where a refusal would not be.
      () => socket.conn.close(),
    );
  });
  io.on('connection', (socket) => socket.emit('time', clock()));

  return {
    listen(server, identifyMember) {
      identify = identifyMember;
      io.attach(server);
    },
    push(notification) {
      if (rooms.has(notification.userId)) io.to(notification.userId).emit('notification', notification);
    },
    announce(audience, topics) {
      if (audience === 'everyone') return broadcast(topics);
      const open = (audience === 'staff' ? [STAFF_ROOM] : audience).filter((room) => rooms.has(room));
      if (open.length > 0) io.to(open).emit('changed', topics);
    },
    async recheck(userId) {
      for (const socketId of [...(rooms.get(userId) ?? [])]) {
        const socket = io.sockets.sockets.get(socketId);
        if (socket && !(await admit(socket).catch(() => false))) socket.disconnect(true);
      }
    },
    close: () => io.close(),
  };
}
