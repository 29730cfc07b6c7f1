import { DAY_MS, LIMITS, type DeviceToken } from '@cutline/shared';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { ApiError } from '../api/errors';
import type { Device } from '../store/accountDocuments';
import type { Store } from '../store/store';

/** At the device limit, a device that has not opened the app for this long gives up its slot. */
const ABANDONED_AFTER_MS = 90 * DAY_MS;

type DevicesSnapshot = DocumentSnapshot<{ devices: Device[]; tokens: string[] }>;

function listOtherDevices(snapshot: DevicesSnapshot, token: string): Device[] {
  return snapshot.data()?.devices.filter((device) => device.token !== token) ?? [];
}

function writeDevices(transaction: Transaction, { ref }: DevicesSnapshot, devices: Device[]): void {
  if (devices.length === 0) transaction.delete(ref);
  else transaction.set(ref, { devices, tokens: devices.map(({ token }) => token) });
}

/** A token belongs to one account at a time, so this also takes it from any other. */
export function registerDeviceToken(
  store: Store,
  userId: string,
  device: DeviceToken,
  now: number,
): Promise<void> {
  return store.db.runTransaction(async (transaction) => {
    const [own, owners] = await Promise.all([
      transaction.get(store.deviceTokens.doc(userId)),
      transaction.get(store.deviceTokens.where('tokens', 'array-contains', device.token)),
    ]);
    let otherDevices = listOtherDevices(own, device.token);
    if (otherDevices.length >= LIMITS.devicesPerAccount)
      otherDevices = otherDevices.filter(({ updatedAt }) => now - updatedAt < ABANDONED_AFTER_MS);
    if (otherDevices.length >= LIMITS.devicesPerAccount) {
      throw new ApiError(
        422,
        'limit_exceeded',
        `An account can get alerts on up to ${LIMITS.devicesPerAccount} devices.`,
      );
    }

    for (const owner of owners.docs.filter(({ id }) => id !== userId))
      writeDevices(transaction, owner, listOtherDevices(owner, device.token));
    writeDevices(transaction, own, [...otherDevices, { ...device, updatedAt: now }]);
  });
}

export function removeDeviceToken(store: Store, userId: string, token: string): Promise<void> {
  return store.db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(store.deviceTokens.doc(userId));
    writeDevices(transaction, snapshot, listOtherDevices(snapshot, token));
  });
}
