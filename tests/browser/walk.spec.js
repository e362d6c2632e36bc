import { jpeg } from '../support/photos.js';
import { expect, sees, snap, test } from './fixtures.js';

const SETUPS = [
  { language: 'en', width: 360, colorScheme: 'light' },
  { language: 'es', width: 360, colorScheme: 'light' },
  { language: 'es', width: 360, colorScheme: 'dark' },
  { language: 'es', width: 320, colorScheme: 'light' },
  { language: 'es', width: 320, colorScheme: 'dark' },
  { language: 'es', width: 360, colorScheme: 'light', largeText: true },
];

// A browser has no font scale, so this doubles each text as a phone would, but for those that the app caps.
function doubleText(cappedLabels) {
  for (const element of document.querySelectorAll(
    '[dir=auto]:not([data-doubled], [aria-hidden], [role=tablist] *, [role=timer], h1)',
  )) {
    if (cappedLabels.includes(element.textContent)) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    Object.assign(element.style, {
      fontSize: `calc(2 * ${fontSize})`,
      lineHeight: `calc(2 * ${lineHeight})`,
    });
    element.dataset.doubled = 'true';
  }
}

const clippedTexts = () =>
  [...document.querySelectorAll('[dir=auto]:not(input, [aria-hidden=true], [aria-hidden=true] *)')]
    .filter(
      (element) =>
        element.scrollWidth > element.clientWidth + 1 || element.getBoundingClientRect().right > innerWidth,
    )
    .map((element) => element.textContent);

for (const { language, width, colorScheme, largeText } of SETUPS) {
  const setup = [language, width, colorScheme, ...(largeText ? ['large'] : [])].join('-');

  test(`from sign-in to PDF, nothing is clipped, untranslated or inaccessible (${setup})`, async ({
    open,
  }) => {
    test.slow();
    const phone = await open({
      language,
      colorScheme,
      viewport: { width, height: width === 320 ? 568 : 640 },
    });
    const { t, page } = phone;
    const tap = (key) => phone.tap(t(key));
    let step = 10;

    async function inspect(name, waitKey) {
      await sees(phone, t(waitKey));
      if (largeText)
        await page.evaluate(
          doubleText,
          ['clockIn', 'clockOut', 'endBreak'].map((key) => t(`clock.${key}`)),
        );
      await snap(phone, `${setup}/${step++}-${name}`);
      expect.soft(await page.evaluate(clippedTexts), name).toEqual([]);
      expect.soft(await page.innerText('body'), name).not.toMatch(/\[missing|undefined|NaN/);
    }

    await inspect('sign-in', 'signIn.pitch');
    await phone.fillKeys('signIn', { contact: 'first@example.org' });
    await tap('signIn.sendCode');
    await inspect('code', 'signIn.resend');
    await tap('signIn.change');
    await phone.signIn('worker@example.org');
    await inspect('no-job-order', 'jobOrders.empty');
    await tap('jobOrders.add');
    await tap('common.save');
    await inspect('job-order-form', 'common.checkFields');
    await phone.back();
    await phone.addJobOrder();
    await inspect('clock-out', 'clock.noPunches');

    await phone.context.setOffline(true);
    for (const [time, key] of [
      ['06:02', 'clock.clockIn'],
      ['08:10', 'breaks.rest'],
      ['08:20', 'clock.endBreak'],
      ['11:00', 'breaks.meal'],
    ])
      await phone.punch(time, t(key));
    await inspect('clock-break', 'clock.endBreak');
    await phone.punch('11:30:09', t('clock.endBreak'));
    await inspect('clock-working', 'clock.clockOut');
    await phone.setTime('22:30');
    await inspect('clock-long', 'clock.longShift');
    await tap('clock.finishedEarlier');
    await phone.fill({ [t('correction.timeOf', { what: t('shift.clockOut') })]: '14:32' });
    await phone.choose(t('correction.reasons.forgot'));
    await inspect('finish-sheet', 'correction.reason');
    await tap('common.save');
    await phone.button(/14.*: 8:00$/).scrollIntoViewIfNeeded();
    await inspect('week', 'clock.backToWork');
    await phone.tap(/14.*: 8:00$/);
    await inspect('day', 'shift.addMissed');
    await tap('shift.addMissed');
    await inspect('missed-sheet', 'correction.reason');
    await tap('common.close');
    await phone.tap(new RegExp(`^${t('shift.standing.edited')}`));
    await inspect('shift', 'shift.net');
    await phone.tap(new RegExp(`^${t('breaks.meal')} ·`));
    await inspect('break-sheet', 'breaks.kind');
    await tap('common.close');
    await tap('units.add');
    await phone.fillKeys('units', { quantity: '120' });
    await inspect('units-sheet', 'units.quantity');
    await tap('common.save');
    await sees(phone, t('history.stockReasons.unitsAdded'));
    await phone.button(t('shift.remove')).scrollIntoViewIfNeeded();
    await inspect('history', 'history.title');
    await tap('shift.remove');
    await inspect('delete-sheet', 'shift.removeWarning');
    await tap('common.close');
    await phone.back();
    await phone.back();
    await phone.badge().click();
    await inspect('sync', 'sync.safe');
    await phone.back();

    await phone.tab('Days');
    await phone.tap(/^(Mon|lun)/);
    await phone.fillKeys('days', { offeredHours: '5' });
    await inspect('offered-sheet', 'days.note');
    await tap('common.save');
    await inspect('days', 'days.override');
    await phone.tab('Paystubs');
    await tap('paystubs.add');
    await inspect('paystub-form', 'paystubs.figures');
    await phone.pickFile({ buffer: await jpeg('tan') });
    await phone.fillKeys('paystubs.fields', {
      periodStart: '2026-07-13',
      periodEnd: '2026-07-19',
      hoursPaid: '7',
      gross: '165',
      deductions: '15',
      net: '150',
    });
    await tap('common.save');
    await inspect('paystub', 'paystubs.compare.recorded');
    await phone.back();
    await inspect('paystubs', 'paystubs.upload.local');
    await phone.tab('Summary');
    await inspect('summary', 'summary.earnings');
    await phone.text(t('summary.byDay')).scrollIntoViewIfNeeded();
    await inspect('summary-table', 'summary.byDay');
    expect(await phone.exportedHtml()).toContain('$180.00');
    await phone.tab('Settings');
    await inspect('settings', 'settings.location');
    await tap('settings.signOut');
    await inspect('sign-out', 'settings.signOutPending');
    await tap('common.cancel');
    await tap('jobOrders.title');
    await inspect('job-orders', 'jobOrders.active');
    await phone.tap(/^Sunrise/);
    await inspect('job-order', 'jobOrders.unitRates');

    const secondTab = await phone.context.newPage();
    await secondTab.goto(page.url());
    await secondTab.getByText(t('problems.open_in_another_tab')).waitFor();
    await snap({ page: secondTab }, `${setup}/${step}-cannot-start`);
  });
}
