import { spawnSync } from 'node:child_process';
import { expect, sees, snap, test } from './fixtures.js';

async function saveWith(phone, reason) {
  await phone.choose(reason);
  await phone.tap('Save');
}

test('a meal break outlives a killed browser, reopened offline', async ({ phone, open, server }) => {
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.context.setOffline(true);
  await server.stop('SIGKILL');
  await phone.punch('08:00', 'Clock in');
  await phone.punch('12:00', 'Meal break');
  await sees(phone, 'End break');
  const closed = phone.context.waitForEvent('close');
  spawnSync('pkill', ['-KILL', '-f', `user-data-dir=${phone.profile}`]);
  await closed;

  const reopened = await open({ profile: phone.profile, offline: true, time: '12:20' });
  await sees(reopened, 'On a meal break since 12:00 PM');
  await expect(reopened.page.getByRole('timer')).toHaveText('0:20:00');
  await expect(reopened.badge()).toHaveAccessibleName('Sync: Offline, 2 pending');
  await server.start();
  await reopened.context.setOffline(false);
  await sees(reopened, 'Synced');
});

test('one bad week comes out right', async ({ phone }) => {
  await test.step('Monday: a forgotten clock-out', async () => {
    await phone.punch('07-13 06:00', 'Clock in');
    await phone.setTime('07-14 05:50');
    await sees(phone, 'more than 16 hours');
    await snap(phone, 'long-shift');
    await phone.punch('07-14 06:05', 'Clock out');
    await phone.fill({ 'Clock out time': '04:00' });
    await saveWith(phone, 'Forgot to punch');
    await sees(
      phone,
      'Clock out (Jul 13, 4:00 AM) must be at least 1 minute after clock in (Jul 13, 6:00 AM)',
    );
    await snap(phone, 'refused-correction');
    await phone.fill({ 'Clock out time': '16:00' });
    await sees(phone, 'New net time: 10:00');
    await phone.tap('Save');
  });

  await test.step('Tuesday: the wrong kind of break, left running', async () => {
    await phone.punch('06:10', 'Clock in');
    await phone.punch('09:00', 'Meal break');
    await phone.punch('14:09', 'End break');
    await sees(phone, 'When did the break end?');
    await snap(phone, 'long-break');
    await phone.tap('It ended earlier');
    await phone.fill({ 'Break end time': '09:10' });
    await saveWith(phone, 'Forgot to punch');
    await phone.punch('14:10', 'Clock out');
    await phone.tap(/^Edited 7:50/);
    await phone.tap(/^Meal break · unpaid.*under 30 min/);
    await phone.choose('Rest break');
    await saveWith(phone, 'Wrong button');
    await sees(phone, 'Kind of break: changed from Meal break to Rest break');
    await phone.back();
  });

  await test.step('Wednesday: a missed day', async () => {
    await phone.setTime('07-16 09:00');
    await sees(phone, 'Thu, Jul 16');
    await phone.tap(/^Wednesday, Jul 15/);
    await phone.tap('Add a missed shift');
    await phone.tap('Add a break');
    await phone.fill({
      'Clock in time': '07:00',
      'Clock out time': '15:30',
      'Break start time': '12:00',
      'Break end time': '12:30',
    });
    await phone.tap('Save');
    await sees(phone, 'Give a reason');
    await saveWith(phone, 'Phone was dead');
    await phone.tap(/^Entered later 8:00/);
    await sees(phone, 'Entered later, on Jul 16, 2026, 9:00 AM');
    await phone.back();
    await phone.back();
  });

  await test.step('Thursday: a night shift', async () => {
    await phone.punch('07-16 22:00', 'Clock in');
    await phone.setTime('07-17 00:01');
    await expect(phone.page.getByRole('timer')).toHaveText('2:01:00');
    await phone.punch('07-17 05:00', 'Clock out');
  });

  await phone.setTime('07-21 08:00');
  await sees(phone, 'Jul 20 – Jul 26');
  await phone.tap('Previous week');
  for (const day of [
    '13, 2026: 10:00',
    '14, 2026: 8:00',
    '15, 2026: 8:00',
    '16, 2026: 7:00',
    '17, 2026: 0:00',
  ])
    await expect(phone.button(new RegExp(day))).toBeVisible();
  await phone.tab('Summary');
  await phone.choose('Last week');
  await sees(phone, '$495.00');
});

test('a double tap, a mistaken shift and a clock set back each leave a way on', async ({ phone }) => {
  await phone.button('Clock in').dblclick({ delay: 50 });
  await sees(phone, 'Working since 6:00 AM');
  await phone.page.waitForTimeout(1100);
  await phone.punch('06:00:30', 'Clock out');
  await phone.tap('Discard shift');
  await phone.punch('14:01', 'Clock in');
  await phone.punch('13:02', 'Clock out');
  await phone.tap('Correct the earlier punch');
  await phone.fill({ 'Clock in time': '12:02' });
  await saveWith(phone, 'Wrong button');
  await phone.punch('13:02', 'Clock out');
  await phone.tap(/^Edited 1:00/);
  await phone.tap('Delete shift');
  await phone.choose('Recorded twice');
  await phone.tap('Delete shift');
  await sees(phone, 'Reason: Recorded twice');
});

test('a repeated hour is asked about', async ({ phone }) => {
  await phone.punch('10-31 22:00', 'Clock in');
  await phone.setTime('11-01 20:00');
  await phone.tap('I finished earlier');
  await phone.fill({ 'Clock out date': '2026-11-01', 'Clock out time': '01:30' });
  await phone.choose('After the clocks went back');
  await saveWith(phone, 'Forgot to punch');
  await phone.tap(/^Edited 4:30/);
  await sees(phone, 'from UTC-07:00 to UTC-08:00');
});

test('the Clock fits a 360 x 640 screen down to the totals, with field-sized buttons', async ({ phone }) => {
  await phone.context.setOffline(true);
  await phone.punch('08:00', 'Clock in');
  const [punch, meal, totals, tabs] = await Promise.all(
    [
      phone.button('Clock out'),
      phone.button('Meal break'),
      phone.page.getByTestId('total-net'),
      phone.page.getByRole('tablist'),
    ].map((part) =>
      phone
        .button('Rest break')
        .waitFor()
        .then(() => part.boundingBox()),
    ),
  );
  expect([punch.width, punch.height, meal.height]).toEqual([160, 160, 64]);
  expect(totals.y + totals.height).toBeLessThan(tabs.y);
});

test('a second tab is told that the app is open elsewhere', async ({ phone, server }) => {
  const tab = await phone.context.newPage();
  await tab.goto(server.url);
  await expect(tab.getByText('already open in another tab')).toBeVisible();
});
