// Sends through a self-hosted gorush gateway (https://github.com/appleboy/gorush) in sync mode.
import { ANDROID_CHANNEL_ID, getErrorMessage } from '@cutline/shared';
import { chunk, groupBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { BaseServices } from '../services';
import type { PushMessage, PushResult, PushSender } from './pushSender';

/** gorush's default `core.max_notification`. */
const BATCH_SIZE = 100;
const CONCURRENT_BATCHES = 10;
/** `BadDeviceToken` is left out because a gateway in the wrong APNs environment reports it too. */
const INVALID_TOKEN_ERROR =
  /unregistered|not.?registered|ExpiredToken|entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), notif_id: z.string(), error: z.string() })),
});

export interface GorushSettings {
  /** The full address of the gateway's `/api/push` route. */
  url: string;
  secret: string;
  appId: string;
  timeoutMs?: number;
}

interface IndexedMessage extends PushMessage {
  index: number;
}

function classifyFailure(error: string): PushResult {
  return INVALID_TOKEN_ERROR.test(error) ? 'INVALID_TOKEN' : 'FAILED';
}

export function createGorushSender(
  { url, secret, appId, timeoutMs = 15_000 }: GorushSettings,
  { clock, logger }: Pick<BaseServices, 'clock' | 'logger'>,
): PushSender {
  function buildNotification({
    index,
    device,
    title,
    body,
    target,
    collapseId,
    expiresAt,
  }: IndexedMessage) {
    // gorush masks tokens in its logs, so failures are matched by `notif_id`.
    const common = {
      notif_id: String(index),
      tokens: [device.token],
      title,
      message: body,
      priority: 'high',
      sound: 'default',
    };
    // expo-notifications reads tap data from `body`: an object on iOS and a JSON string on Android.
    if (device.platform === 'ios') {
      return {
        ...common,
        platform: 1,
        topic: appId,
        push_type: 'alert',
        collapse_id: collapseId,
        expiration: Math.floor(expiresAt / 1000),
        [device.environment === 'sandbox' ? 'development' : 'production']: true,
        data: { body: target },
      };
    }
    const ttlSeconds = Math.max(0, Math.floor((expiresAt - clock.now()) / 1000));
    return {
      ...common,
      platform: 2,
      data: { body: JSON.stringify(target), tag: collapseId },
      android: {
        ttl: `${ttlSeconds}s`,
        notification: { channel_id: ANDROID_CHANNEL_ID, tag: collapseId },
      },
    };
  }

  async function sendBatch(batch: readonly IndexedMessage[], results: PushResult[]): Promise<void> {
    const response = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications: batch.map(buildNotification) }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`The gateway returned HTTP ${response.status}`);
    const { counts, logs } = responseSchema.parse(await response.json());
    // gorush silently drops the notifications of a platform that it has not enabled.
    if (counts < batch.length)
      throw new Error(`The gateway accepted ${counts} of ${batch.length} notifications`);

    for (const { index } of batch) {
      const failure = logs.find(
        (log) => log.type === 'failed-push' && log.notif_id === String(index),
      );
      if (failure) logger.warn('Push rejected', { error: failure.error });
      results[index] = failure ? classifyFailure(failure.error) : 'SENT';
    }
  }

  return {
    async send(messages) {
      const results = messages.map((): PushResult => 'FAILED');
      const messagesByPlatform = groupBy(
        messages.map((message, index) => ({ ...message, index })),
        ({ device }) => device.platform,
      );
      const batches = Object.values(messagesByPlatform).flatMap((platformMessages) =>
        chunk(platformMessages, BATCH_SIZE),
      );
      await pLimit(CONCURRENT_BATCHES).map(batches, (batch) =>
        sendBatch(batch, results).catch((error: unknown) => {
          logger.error('Push batch failed', {
            messageCount: batch.length,
            error: getErrorMessage(error),
          });
        }),
      );
      return results;
    },
  };
}
