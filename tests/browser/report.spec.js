import { createWording } from '../../src/i18n/wording.js';
import { signedInPhone } from '../support/phones.js';
import { at } from '../support/samples.js';
import { generateHistory, SEASON_DAYS } from '../support/seasons.js';
import { expect, printedPages, sees, test } from './fixtures.js';

const EMPLOYER = '<b>Peña & Hijos</b>';
const count = (text, part) => text.split(part).length - 1;

for (const language of ['en', 'es']) {
  test(`a week and a season print whole (${language})`, async ({ open, server }) => {
    const words = createWording(language);
    const { t } = words;
    const worker = await server.signIn('worker@example.org', language);
    const records = generateHistory('report', 1, '2026-07-14');
    records[0].employerLabel = EMPLOYER;
    await worker.pushRecords(records);
    const editor = await signedInPhone(server, worker.user.email);
    const [monday, tuesday] = await editor.shifts.list({ from: '2026-07-06', to: '2026-07-07' });
    await editor.shifts.correct(monday.id, { clockOut: at('07-06 18:00') }, 'Loading <trucks>');
    await editor.shifts.remove(tuesday.id, 'Recorded twice');
    await editor.days.override(records[0].id, '2026-07-08', { offeredHours: 5, note: 'Rain & mud' });
    await editor.synced();

    const phone = await open({ language });
    await phone.signIn(worker.user.email);
    await sees(phone, t('badge.synced'));
    await phone.tab('Summary');
    await phone.choose(t('summary.presets.lastWeek'));
    const html = await phone.exportedHtml();
    expect(html).toContain(`<title>${t('report.fileName')}-b-Pena-Hijos-b-2026-07-06_2026-07-12</title>`);
    const week = (await printedPages(phone, html, `week-${language}`)).join(' ');
    for (const part of [
      EMPLOYER,
      'Loading <trucks>',
      'Recorded twice',
      'Rain & mud',
      t('history.shiftDeleted'),
      t('report.workerName'),
    ])
      expect(week).toContain(part);
    expect(week).not.toMatch(/-121\.\d|missing/);
    await sees(phone, new RegExp(`${t('summary.earnings')} (\\S+)`).exec(week)[1]);

    await phone.choose(t('summary.presets.wholeOrder'));
    const pages = await printedPages(phone, await phone.exportedHtml(), `season-${language}`);
    const sum = `${t('shift.mealTerm')} =`;
    expect(count(pages.join(' '), sum)).toBe(SEASON_DAYS - 1);
    for (const page of pages.filter((text) => text.includes(sum))) {
      expect(page).toContain(t('report.shifts'));
      // A row starts with its offered hours and a time, and ends with its second unit entry.
      const rowStarts = page.match(new RegExp(`(${t('days.default')}|mud) \\d+:\\d\\d [ap]`, 'gi'));
      expect(rowStarts).toHaveLength(count(page, '× box'));
    }
  });
}
