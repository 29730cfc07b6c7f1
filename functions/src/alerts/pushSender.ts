import type { DeviceToken, PushContent } from '@cutline/shared';

export interface PushMessage extends PushContent {
  device: DeviceToken;
  /** The same on every attempt, so that a repeated push replaces the first. At most 64 bytes. */
  collapseId: string;
  /** Epoch milliseconds after which a phone that was offline should not receive the push. */
  expiresAt: number;
}

export type PushResult = 'SENT' | 'FAILED' | 'INVALID_TOKEN';

export interface PushSender {
  /** Resolves with one result per message, in order. A rejection fails all of them. */
  send(messages: readonly PushMessage[]): Promise<PushResult[]>;
}
