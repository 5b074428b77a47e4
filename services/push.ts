import type { Notification } from '@/domain/contract/notifications';
import { onNotification } from './socket';

/** `id` is null for a test message, which has no record in Notifications. */
export type PushMessage = Pick<Notification, 'type' | 'title' | 'body' | 'linkId'> & { id: string | null };

type Stop = () => void;

export interface PushService {
  /** Starts delivery to this phone. */
  register: () => Stop;
  onMessage: (listener: (message: PushMessage) => void) => Stop;
}

const listeners = new Set<(message: PushMessage) => void>();

function deliver(message: PushMessage): void {
  listeners.forEach((listener) => listener(message));
}

/** Push over our own socket, so it reaches an open app only. */
export const pushService: PushService = {
  register: () => onNotification(deliver),
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Lets a member see how a push shows on this phone. Nothing leaves it. */
export function sendTestPush(): void {
  deliver({
    id: null,
    type: 'announcement',
    title: 'Test notification',
    body: 'Updates look like this while Tipoff is open.',
    linkId: null,
  });
}
