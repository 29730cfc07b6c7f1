import { readFileSync } from 'node:fs';
import { DEFAULT_FOLLOW_SETTINGS, FOLLOW_COLORS, REMINDER_MINUTES } from '@cutline/shared';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { Firestore } from 'firebase-admin/firestore';
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { afterAll, beforeEach, describe, test } from 'vitest';
import { createStore } from '../src/store/store';

const USER_PATH = 'users/owner';
const FOLLOW_PATH = 'users/owner/follows/team';
/** Read from the store itself, so that a new collection is tested without being listed here. */
const SERVER_PATHS = Object.values(createStore(new Firestore({ projectId: 'demo-rules' })))
  .filter(({ path }) => path && path !== 'users')
  .map(({ path }) => `${path}/owner`);

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: 'demo-rules',
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
const databases = {
  owner: environment.authenticatedContext('owner').firestore(),
  'another user': environment.authenticatedContext('other').firestore(),
  'a signed-out client': environment.unauthenticatedContext().firestore(),
};
const { owner } = databases;

function writeAsServer(path, fields) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), fields),
  );
}

async function assertNoAccess(database, path, fields) {
  const reference = doc(database, path);
  await assertFails(setDoc(reference, fields));
  await writeAsServer(path, fields);
  for (const operate of [
    getDoc,
    deleteDoc,
    () => updateDoc(reference, fields),
    () => getDocs(reference.parent),
  ])
    await assertFails(operate(reference));
}

beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

describe.each(Object.keys(databases))('%s', (caller) => {
  test.each([...SERVER_PATHS, 'users/owner/other/document'])('has no access to %s', (path) =>
    assertNoAccess(databases[caller], path, { createdBy: 'owner' }),
  );

  test('cannot query everyone’s follows', () =>
    assertFails(getDocs(collectionGroup(databases[caller], 'follows'))));
});

describe.each(['another user', 'a signed-out client'])('%s', (caller) => {
  test('has no access to a user document', () =>
    assertNoAccess(databases[caller], USER_PATH, { quietOn: true }));

  test('has no access to a follow', () =>
    assertNoAccess(databases[caller], FOLLOW_PATH, { teamId: 'team', label: 'Mia' }));
});

describe('the owner of a user document', () => {
  test('can create it', () =>
    assertSucceeds(
      setDoc(doc(owner, USER_PATH), {
        quietOn: true,
        quietStart: '21:30',
        quietEnd: '06:00',
        timeZone: 'America/New_York',
      }),
    ));

  test('can read it', () => assertSucceeds(getDoc(doc(owner, USER_PATH))));

  test.each([
    { role: 'admin' },
    { plan: 'pro' },
    { email: 'a@example.com' },
    { quietOn: 'yes' },
    { quietStart: '25:00' },
    { quietStart: '07:00', quietEnd: '07:00' },
    { timeZone: 7 },
  ])('cannot create it with %o', (fields) => assertFails(setDoc(doc(owner, USER_PATH), fields)));

  describe('that has server fields', () => {
    beforeEach(() => writeAsServer(USER_PATH, { role: 'member', plan: 'free' }));

    test('can change quiet hours', () =>
      assertSucceeds(updateDoc(doc(owner, USER_PATH), { quietOn: true })));

    test.each(['role', 'plan'])('cannot change %s', (field) =>
      assertFails(updateDoc(doc(owner, USER_PATH), { [field]: 'other' })),
    );

    test.each(['role', 'plan'])('cannot remove %s', (field) =>
      assertFails(updateDoc(doc(owner, USER_PATH), { [field]: deleteField() })),
    );

    test('cannot overwrite it', () =>
      assertFails(setDoc(doc(owner, USER_PATH), { quietOn: true })));

    test('cannot delete it', () => assertFails(deleteDoc(doc(owner, USER_PATH))));
  });
});

describe('the owner of follows', () => {
  const writeFollow = (fields) =>
    setDoc(doc(owner, FOLLOW_PATH), { teamId: 'team', ...DEFAULT_FOLLOW_SETTINGS, ...fields });

  test.each([
    { label: 'Mia' },
    ...FOLLOW_COLORS.map((color) => ({ color })),
    ...REMINDER_MINUTES.map((reminderMinutes) => ({ reminderMinutes })),
  ])('can write %o', (fields) => assertSucceeds(writeFollow(fields)));

  test.each([
    { teamId: 'other' },
    { reminderMinutes: 45 },
    { alertScore: 1 },
    { sortOrder: -1 },
    { label: 'x'.repeat(21) },
    { color: 'gold' },
    { plan: 'pro' },
    { addedAt: 1 },
  ])('cannot write %o', (fields) => assertFails(writeFollow(fields)));

  test('can list them', () => assertSucceeds(getDocs(collection(owner, 'users/owner/follows'))));

  test('can delete one', () => assertSucceeds(deleteDoc(doc(owner, FOLLOW_PATH))));
});
