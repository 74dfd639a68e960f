import { refuse, type Result } from '../../domain/result';
import { readBackup, type Backup, type BackupFlaw } from '../../services/storage/backup/backupFile';
import { MAX_BACKUP_BYTES } from '../../services/storage/backup/limit';
import type { PickedDocument } from '../../services/types/Documents';
import type { Runtime } from '../runtime';

export type PickRefusal = BackupFlaw | 'cancelled' | 'unreadable';

/** Lets the sleeper pick a file, and checks all of it. Changes nothing. */
export async function pickBackup({ services }: Runtime): Promise<Result<Backup, PickRefusal>> {
  let file: PickedDocument | null = null;
  try {
    file = await services.documents.pick();
    if (!file) return refuse('cancelled');
    if (file.sizeBytes > MAX_BACKUP_BYTES) return refuse('tooLarge');
    return readBackup(await file.readText());
  } catch {
    return refuse('unreadable');
  } finally {
    await file?.discard().catch(() => undefined);
  }
}
