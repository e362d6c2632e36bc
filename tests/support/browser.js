import { execSync } from 'node:child_process';
import { chromium } from '@playwright/test';
import { createWording } from '../../src/i18n/wording.js';
import { at } from './samples.js';
import { scratchDir } from './scratch.js';

const BOUNCE_MS = 1050;

export const chromiumPath = () =>
  process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

// Only the wall clock is faked: timers and monotonic time run as they do on a phone.
function installWallClock(start) {
  const RealDate = Date;
  window.wallClock = start;
  window.Date = new Proxy(RealDate, {
    construct: (target, values, subclass) =>
      Reflect.construct(target, values.length > 0 ? values : [window.wallClock], subclass),
    get: (target, name) => (name === 'now' ? () => window.wallClock : target[name]),
  });
}

/** The web build in its own Chromium profile, at a small phone's size. `time: null` leaves the clock real. */
export async function openPhone(
  server,
  { language = 'en', time = '06:00', profile = scratchDir(), ...options } = {},
) {
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: chromiumPath(),
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    viewport: { width: 360, height: 640 },
    locale: { en: 'en-US', es: 'es-MX' }[language],
    timezoneId: 'America/Los_Angeles',
    permissions: ['geolocation'],
    geolocation: { latitude: 36.6777, longitude: -121.6555 },
    ...options,
  });
  const [page] = context.pages();
  page.setDefaultTimeout(20_000);
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on(
    'request',
    (request) =>
      /^http/.test(request.url()) && !request.url().startsWith(server.url) && faults.push(request.url()),
  );
  if (time) await page.addInitScript(installWallClock, Date.parse(at(time)));
  await page.goto(server.url);
  const { t } = createWording(language);
  let lastPunchAt = 0;

  const phone = {
    context,
    page,
    profile,
    faults,
    t,
    button: (name) => page.getByRole('button', { name, exact: true }),
    text: (text) =>
      page.getByText(text).filter({ visible: true }).and(page.locator(':not([aria-hidden=true] *)')),
    field: (label) =>
      page.getByLabel(label, { exact: true }).and(page.locator('input:not([aria-hidden=true] *)')),
    badge: () => phone.button(new RegExp(`^${t('sync.title')}: `)),
    tap: (name) => phone.button(name).click(),
    choose: (name) => page.getByRole('radio', { name }).click(),
    tab: (name) => page.getByRole('tab', { name: t(`tabs.${name}`) }).click(),
    back: () => phone.tap(t('common.back')),
    setTime: (text) => page.evaluate((instant) => (window.wallClock = instant), Date.parse(at(text))),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await phone.field(label).fill(value);
    },
    fillKeys: (prefix, values) =>
      phone.fill(
        Object.fromEntries(Object.entries(values).map(([key, value]) => [t(`${prefix}.${key}`), value])),
      ),
    async punch(when, name) {
      await page.waitForTimeout(Math.max(0, lastPunchAt + BOUNCE_MS - Date.now()));
      if (when) await phone.setTime(when);
      await phone.tap(name);
      lastPunchAt = Date.now();
    },
    async signIn(email) {
      await phone.fillKeys('signIn', { contact: email });
      await phone.tap(t('signIn.sendCode'));
      await phone.fillKeys('signIn', { code: await server.codeFor(email) });
      await phone.tap(t('signIn.submit'));
    },
    async addJobOrder() {
      await phone.tap(t('jobOrders.add'));
      await phone.tap(t('jobOrders.addRate'));
      await phone.fillKeys('jobOrders.fields', {
        employerLabel: 'Sunrise Farms',
        startDate: '2026-03-01',
        endDate: '2026-11-30',
        hourlyRate: '$15',
        defaultOfferedHoursPerDay: '8',
        guaranteedHoursPerWeek: '35',
        pricePerUnit: '0,50',
        ...{
          en: { activity: 'Strawberries', name: 'Picking', unit: 'bucket' },
          es: { activity: 'Fresa', name: 'Pizca', unit: 'cubeta' },
        }[language],
      });
      await phone.tap(t('common.save'));
      await phone.button(t('clock.clockIn')).waitFor();
      await phone.text(t('badge.synced')).waitFor();
    },
    async pickFile(file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.tap(t('paystubs.library')),
      ]);
      await chooser.setFiles({ name: 'stub.jpg', mimeType: 'image/jpeg', ...file });
    },
    /** Taps Export PDF, and gives the HTML that went to the print dialog. */
    async exportedHtml() {
      await page.evaluate(() => document.querySelector('iframe')?.remove());
      await phone.tap(t('summary.export'));
      return page.locator('iframe').getAttribute('srcdoc');
    },
  };
  return phone;
}
