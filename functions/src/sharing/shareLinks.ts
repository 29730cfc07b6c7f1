import { randomInt } from 'node:crypto';
import { DAY_MS, LIMITS } from '@cutline/shared';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { ApiError } from '../api/errors';
import type { ShareLinkDocument } from '../store/accountDocuments';
import type { Store } from '../store/store';

/** Leaves out 0, 1, I and O, which are misread. Eight characters give 40 bits. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const LIFETIME_MS = 365 * DAY_MS;

export interface StoredShareLink extends ShareLinkDocument {
  code: string;
}

function isActive({ revoked, createdAt }: ShareLinkDocument, now: number): boolean {
  return !revoked && now - createdAt < LIFETIME_MS;
}

function queryOwnLinks(store: Store, userId: string): Query<ShareLinkDocument> {
  return store.shareLinks.where('createdBy', '==', userId);
}

export function createShareLink(
  store: Store,
  userId: string,
  teamIds: string[],
  now: number,
): Promise<StoredShareLink> {
  return store.db.runTransaction(async (transaction) => {
    const links = (await transaction.get(queryOwnLinks(store, userId))).docs.map((document) =>
      document.data(),
    );
    if (
      links.filter(({ createdAt }) => now - createdAt < DAY_MS).length >= LIMITS.shareLinksPerDay
    ) {
      throw new ApiError(
        429,
        'limit_exceeded',
        `You can create up to ${LIMITS.shareLinksPerDay} links a day.`,
      );
    }
    if (links.filter((link) => isActive(link, now)).length >= LIMITS.activeShareLinks) {
      throw new ApiError(
        422,
        'limit_exceeded',
        `You can have up to ${LIMITS.activeShareLinks} active links. Revoke one first.`,
      );
    }

    const code = Array.from(
      { length: CODE_LENGTH },
      () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
    ).join('');
    const link = {
      teamIds,
      createdBy: userId,
      createdAt: now,
      revoked: false,
      expiresAt: Timestamp.fromMillis(now + LIFETIME_MS),
    };
    transaction.create(store.shareLinks.doc(code), link);
    return { code, ...link };
  });
}

export async function listShareLinks(
  store: Store,
  userId: string,
  now: number,
): Promise<StoredShareLink[]> {
  const { docs } = await queryOwnLinks(store, userId).get();
  return docs
    .map((document) => ({ code: document.id, ...document.data() }))
    .filter((link) => isActive(link, now))
    .sort((first, second) => second.createdAt - first.createdAt);
}

export async function findActiveShareLink(
  store: Store,
  typedCode: string,
  now: number,
): Promise<StoredShareLink | undefined> {
  const code = typedCode.toUpperCase();
  if (!new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`).test(code)) return undefined;
  const link = (await store.shareLinks.doc(code).get()).data();
  return link && isActive(link, now) ? { code, ...link } : undefined;
}
