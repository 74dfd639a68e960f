import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { EMPTY_TALLY } from '../../domain/progress/tally';
import type { CollectionName, StoredData } from '../types/Vault';
import { entityCollection, singleRecordCollection, type Collection } from './collection';
import { sessionCollection } from './sessionCollection';
import { alarmShape, preferencesShape, soundShape } from './shapes/alarms';
import {
  achievementShape,
  creatureShape,
  isKnownAchievement,
  isKnownSpecies,
  outcomeShape,
  tallyShape,
} from './shapes/progress';
import { ringShape } from './shapes/sessions';
import type { Shelf } from './shelf';

export type Collections = { [Name in CollectionName]: Collection<StoredData[Name]> };

export const createCollections = (shelf: Shelf): Collections => ({
  // First, since a session that was stored without its settings takes its alarm's.
  alarms: entityCollection(shelf, 'alarms', alarmShape),
  sounds: entityCollection(shelf, 'sounds', soundShape, ({ kind }) => kind === 'imported'),
  rings: entityCollection(shelf, 'rings', ringShape),
  sessions: sessionCollection(shelf),
  outcomes: entityCollection(shelf, 'outcomes', outcomeShape),
  creatures: entityCollection(shelf, 'creatures', creatureShape, ({ speciesId }) =>
    isKnownSpecies(speciesId),
  ),
  achievements: entityCollection(shelf, 'achievements', achievementShape, ({ id }) =>
    isKnownAchievement(id),
  ),
  tally: singleRecordCollection(shelf, 'tally', tallyShape, EMPTY_TALLY),
  preferences: singleRecordCollection(shelf, 'preferences', preferencesShape, DEFAULT_PREFERENCES),
});
