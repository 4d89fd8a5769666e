import { areRecordsEqual } from '../datedRecords';
import type { Diary } from '../diary';
import type { Profile } from '../records';

export function saveProfile(diary: Diary, changes: Partial<Omit<Profile, 'disclaimerAcceptedAt'>>): Diary {
  const profile = { ...diary.profile, ...changes };
  return areRecordsEqual(diary.profile, profile) ? diary : { ...diary, profile };
}
