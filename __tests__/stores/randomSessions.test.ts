import { createRandom } from '../../dev/contacts/random';
import { AddressBookError } from '../../src/services/platform/addressBook';
import { splitWords } from '../../src/services/tagging/nicknameText';
import { createFaultyEnvironment } from '../support/createFaultyEnvironment';
import { launchStores, waitUntilIdle } from '../support/createTestEnvironment';
import {
  createOwnedContact,
  OUTSIDE_ACTIONS,
  OWNERS,
  SYNC_ACTIONS,
  USER_ACTIONS,
} from '../support/session/sessionActions';
import {
  describeStores,
  isUserWord,
  readRecords,
  readRecoverableWords,
} from '../support/session/sessionData';

/** For a long run: `SESSION_COUNT=500 npx jest randomSessions`. */
const SESSION_COUNT = Number(process.env.SESSION_COUNT ?? 4);
const STEP_COUNT = 40;
const FAULT_KINDS = [null, null, null, 'kill', 'kill', 'fullDatabase', 'lostPermission'];
const FAULT_STEP_COUNTS = Array.from({ length: 60 }, (_, index) => index);

afterEach(() => jest.restoreAllMocks());

async function createSession(seed) {
  const random = createRandom(seed);
  let serialNumber = 0;
  let now = Date.UTC(2027, 0, 1);
  jest.spyOn(Date, 'now').mockImplementation(() => now);

  const session = {
    ...(await createFaultyEnvironment([])),
    stores: null,
    allowances: null,
    pickItem: random.pickItem,
    pickItems: (items) => items.filter(() => random.nextBoolean(0.5)),
    advanceClock: (milliseconds) => (now += milliseconds),
    createSerialNumber: () => ++serialNumber,
    createWord: (owner) => `w${owner}x${++serialNumber}`,
    createNumber: (owner) => `415-55${owner}-${String(++serialNumber).padStart(4, '0')}`,
    createPhoto: (owner) => Uint8Array.from([Number(owner), ++serialNumber]),
    allowLoss: (owner, kinds = null) => session.allowances.losses.push({ owner, kinds }),
    allowLoggedLoss: () => (session.allowances.hasLoggedLoss = true),
    allowAddition: (owner) => session.allowances.addedOwners.push(owner),
  };
  for (const owner of OWNERS) {
    const contact = createOwnedContact(session, owner);
    await session.addressBook.addContact(contact);
    if (random.nextBoolean(0.5))
      await session.addressBook.addContact({ ...contact, nickname: null });
  }
  session.stores = await launchStores(session);
  for (const owner of OWNERS) session.stores.groups.getState().createGroup(`group${owner}`);
  return session;
}

async function reloadStores({ stores }) {
  await stores.contacts.getState().reloadContacts();
  await waitUntilIdle(stores);
}

async function runOutsideAction(session, actions, log) {
  const name = session.pickItem(Object.keys(actions));
  log.push(name);
  await actions[name](session);
}

async function runUserAction(session, log) {
  const name = session.pickItem(Object.keys(USER_ACTIONS));
  const faultKind = session.pickItem(FAULT_KINDS);
  const stepCount = session.pickItem(FAULT_STEP_COUNTS);
  log.push(faultKind ? `${name} (${faultKind} at step ${stepCount})` : name);

  session.injectFault(faultKind, stepCount);
  const [{ reason: error }] = await Promise.allSettled([USER_ACTIONS[name](session)]);
  await waitUntilIdle(session.stores);
  await session.stores.duplicates.getState().refreshGroups();
  if (!session.clearFault()) {
    if (error && !((error.cause ?? error) instanceof AddressBookError)) throw error;
  } else if (faultKind === 'kill') {
    if (session.pickItem([true, false])) await runOutsideAction(session, SYNC_ACTIONS, log);
    session.stores = await launchStores(session);
  } else {
    await reloadStores(session);
  }
}

function findLostValues(session, before, after) {
  const { losses, hasLoggedLoss } = session.allowances;
  const getKey = ({ kind, text }) => `${kind} ${text}`;
  const remainingKeys = after.flatMap((record) => record.values).map(getKey);
  const recoverableWords = hasLoggedLoss ? readRecoverableWords(session) : [];
  const isAllowed = ({ kind, owner, text }) =>
    (kind === 'word' && recoverableWords.includes(text)) ||
    losses.some((loss) => loss.owner === owner && (loss.kinds?.includes(kind) ?? true));
  return before
    .flatMap((record) => record.values)
    .filter((value) => !remainingKeys.includes(getKey(value)) && !isAllowed(value))
    .map((value) => `Lost: ${getKey(value)}`);
}

function findDoubledContacts({ allowances }, before, after) {
  const countCopies = (records, owner) => records.filter((record) => record.owner === owner).length;
  return OWNERS.filter(
    (owner) =>
      countCopies(after, owner) > countCopies(before, owner) &&
      !allowances.addedOwners.includes(owner),
  ).map((owner) => `Doubled contact of owner ${owner}`);
}

function findRecordViolations({ id, owner, contact, values, linkedValues, appliedTags }) {
  const words = splitWords(contact.nickname);
  return [
    ...[...values, ...linkedValues]
      .filter((value) => value.owner !== owner)
      .map((value) => `${id} has another person's ${value.kind} ${value.text}`),
    ...words
      .filter((word, index) => words.indexOf(word) !== index)
      .map((word) => `${id} has ${word} twice`),
    ...words
      .filter((word) => !isUserWord(word) && !appliedTags.includes(word))
      .map((word) => `${id} has the unrecorded tag ${word}`),
  ];
}

test.each(Array.from({ length: SESSION_COUNT }, (_, index) => index + 1))(
  'random session %d loses, doubles and misattributes nothing',
  async (seed) => {
    const session = await createSession(seed);
    const log = [];
    for (let step = 0; step < STEP_COUNT; step += 1) {
      const before = readRecords(session);
      session.allowances = { losses: [], hasLoggedLoss: false, addedOwners: [] };
      session.advanceClock(1000);
      if (session.pickItem([true, true, true, false])) {
        await runUserAction(session, log);
      } else {
        await runOutsideAction(session, OUTSIDE_ACTIONS, log);
        await reloadStores(session);
      }

      const after = readRecords(session);
      const violations = [
        ...findLostValues(session, before, after),
        ...findDoubledContacts(session, before, after),
        ...after.flatMap(findRecordViolations),
      ];
      if (violations.length > 0) throw new Error(`${violations[0]}, after ${log.join(', ')}`);
      const shownState = describeStores(session.stores);
      await reloadStores(session);
      expect({ log, ...shownState }).toEqual({ log, ...describeStores(session.stores) });
    }
  },
  30_000,
);
