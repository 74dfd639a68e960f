import { expect, it } from 'vitest';
import { exportReports } from '../../../src/application/usecases/exportReports';
import { reportsCsv } from '../../../src/services/storage/backup/reportsCsv';
import { anAlarm, aReport, aRingingSession } from '../../support/storedHistory';
import { launched, livedIn } from './livedIn';

it('gives a row a report, with the times that its clock showed', () => {
  const missed = { ...aRingingSession('2026-01-05'), state: 'missed' } as const;
  expect(reportsCsv([missed, aReport('2026-05-31')]).split('\r\n')).toEqual([
    '\ufeffdate,label,kind,state,mission,scheduled_for,rang_at,opened_at,mission_started_at,mission_ended_at,utc_offset_minutes,mission_seconds,ring_to_up_seconds,snoozes,failed_attempts',
    '2026-01-05,"Work",alarm,missed,arithmetic,2026-01-05 07:00:00,2026-01-05 07:00:00,,,,60,,,0,0',
    '2026-05-31,"Work",alarm,completed,arithmetic,2026-05-31 07:00:00,2026-05-31 07:00:00,2026-05-31 07:00:12,2026-05-31 07:05:25,2026-05-31 07:06:00,120,35,360,1,1',
    '',
  ]);
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+49 30', `"'+49 30"`],
  ['-5 °C', `"'-5 °C"`],
  ['@home', `"'@home"`],
  [' =1+1', `"' =1+1"`],
  ['up;=1+1', `"up;'=1+1"`],
  ['Say "hi", Zoë', '"Say ""hi"", Zoë"'],
  ['Wake-up', '"Wake-up"'],
])('keeps the label %s as text', (label, cell) => {
  expect(reportsCsv([aReport('2026-05-31', anAlarm({ label }))])).toContain(
    `2026-05-31,${cell},alarm`,
  );
});

it('exports archived and recent reports alike', async () => {
  const { phone, runtime } = await livedIn({ days: 90 });
  expect(await exportReports(runtime)).toEqual({ ok: true, value: 91 });
  const [file] = phone.documents.saved();
  expect(file).toMatchObject({
    name: 'morrowkin-reports-2026-06-01-060200.csv',
    mimeType: 'text/csv',
  });
  expect(file?.text.match(/^2026-/gm)).toHaveLength(91);
});

it('writes no file without reports', async () => {
  const { phone, runtime } = await launched();
  expect(await exportReports(runtime)).toMatchObject({ error: { code: 'noReports' } });
  expect(phone.documents.saved()).toEqual([]);
});
