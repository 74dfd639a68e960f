import { withEntities, withoutIds } from '../../domain/byId';
import type { CollectionName, StoredData } from '../types/Vault';
import type { Collections } from './layout';

/** Sessions whose outcome is not stored stay as they were stored. */
function withoutUncommittedEndings(
  data: StoredData,
  collections: Collections,
): StoredData['sessions'] {
  const committed = collections.outcomes.stored();
  const before = collections.sessions.stored();
  const ids = Object.keys(data.outcomes).filter((id) => data.outcomes[id] !== committed[id]);
  return withEntities(
    withoutIds(data.sessions, ids),
    ids.flatMap((id) => before[id] ?? []),
  );
}

/** A ring that has passed is the only trace of its morning until its session is stored. */
function withRingsOfUnstoredSessions(
  data: StoredData,
  collections: Collections,
): StoredData['rings'] {
  const sessions = collections.sessions.stored();
  if (sessions === data.sessions) return data.rings;
  const rings = Object.values(collections.rings.stored());
  return withEntities(
    data.rings,
    rings.filter(({ id }) => id in data.sessions && !(id in sessions)),
  );
}

/** Writes what changed so that a kill at any point leaves data that adds up. False if any is left. */
export async function saveInOrder(data: StoredData, collections: Collections): Promise<boolean> {
  const failed = new Set<CollectionName>();
  async function save<Name extends CollectionName>(name: Name, value = data[name]): Promise<void> {
    const collection = collections[name];
    if (collection.differsFrom(value)) await collection.write(value).catch(() => failed.add(name));
  }

  await save('outcomes');
  const committed = failed.size === 0;
  if (committed) {
    await save('creatures');
    await save('achievements');
    // Launch replays the outcomes that the tally has not counted, which mends the two above.
    if (failed.size === 0) await save('tally');
  }
  await save('sounds');
  await save('sessions', committed ? data.sessions : withoutUncommittedEndings(data, collections));
  await save('alarms');
  await save('rings', withRingsOfUnstoredSessions(data, collections));
  await save('preferences');
  return failed.size === 0;
}
