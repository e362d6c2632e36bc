import { newEmail } from '../support/samples.js';
import { expect, printedPages, sees, test } from './fixtures.js';

const PERIOD = { 'Period start': '2026-07-06', 'Period end': '2026-07-12' };

async function workDay(phone, [kind, start, end]) {
  await phone.punch('08:00', 'Clock in');
  await phone.punch(start, kind);
  await phone.punch(end, 'End break');
  await phone.punch('16:30', 'Clock out');
}

test('a shift clocked offline is 2 pending, then reaches a second phone', async ({ phone }) => {
  await phone.context.setOffline(true);
  await phone.punch('09:30:44', 'Clock in');
  await phone.punch('11:00:05', 'Clock out');
  await expect(phone.button(/^Closed/)).toContainText('1:30 (1.5 h)');
  await expect(phone.badge()).toHaveAccessibleName('Sync: Offline, 2 pending');
  await phone.context.setOffline(false);
  await sees(phone, 'Synced');
  const second = await phone.second({ time: '12:00', timezoneId: 'America/Mexico_City' });
  await second.tap(/^Closed/);
  await sees(second, '9:30 AM – 11:00 AM');
});

test('a meal break is subtracted, and 120 buckets on 8 hours earn $180.00', async ({ phone }) => {
  await workDay(phone, ['Meal break', '12:00', '12:30']);
  await expect(phone.page.getByTestId('total-net')).toHaveText('Worked8:008.0 h');
  await phone.tap(/^Closed/);
  await sees(phone, '8:30 - 0:30 meal = 8:00');
  await phone.tap('Add units');
  await phone.fill({ Quantity: '120' });
  await phone.tap('Save');
  await phone.back();
  await phone.tab('Summary');
  await sees(phone, '$180.00');
});

test('a rest break is listed and not subtracted, on the screen and in the PDF', async ({ phone }) => {
  await workDay(phone, ['Rest break', '10:00', '10:15']);
  await sees(phone, '8:30 (8.5 h)');
  await expect(phone.page.getByTestId('total-rest')).toContainText('0:15');
  await phone.tab('Summary');
  const text = (await printedPages(phone, await phone.exportedHtml(), 'one-shift')).join(' ');
  for (const line of [
    '8 h default 8:00 AM – 4:30 PM',
    'Rest break · paid · 10:00 AM – 10:15 AM · 0:15',
    'Offered hours 56 h',
    'Worked 8:30 (8.5 h)',
  ])
    expect(text).toContain(line);
});

test('during a break, End break is the only punch', async ({ phone }) => {
  await phone.punch('08:00', 'Clock in');
  await phone.punch('12:00', 'Meal break');
  await expect(phone.button('End break')).toBeVisible();
  await expect(phone.button(/^(Rest break|Meal break|Clock out)$/)).toHaveCount(0);
});

test('offered hours can be overridden and reset, and 25 is refused', async ({ phone }) => {
  const monday = phone.button(/^Mon, Jul 13/);
  await phone.tab('Days');
  await monday.click();
  await phone.fill({ 'Offered hours': '25', Note: 'Rain' });
  await phone.tap('Save');
  await sees(phone, 'Offered hours must be from 0 to 24.');
  await phone.fill({ 'Offered hours': '5' });
  await phone.tap('Save');
  await expect(monday).toContainText(/Offered 5\sh.*Override.*Rain/);
  await monday.click();
  await phone.tap('Reset');
  await expect(monday).toContainText('Offered 8 h · default');
});

test('a paystub that does not add up is blocked, and 36 hours paid for 40 is flagged', async ({ phone }) => {
  for (const day of ['06', '07', '08', '09']) {
    await phone.punch(`07-${day} 06:00`, 'Clock in');
    await phone.punch(`07-${day} 16:00`, 'Clock out');
  }
  await phone.tab('Paystubs');
  await phone.tap('Add paystub');
  await phone.fill({ ...PERIOD, 'Hours paid': '36', Gross: '600', Deductions: '50', Net: '500' });
  await phone.tap('Save');
  await sees(phone, 'Net must equal gross minus deductions');
  await phone.fill({ Net: '550' });
  await phone.tap('Save');
  await sees(phone, '4 h less on the paystub');
});

test('with location denied the shift is saved without coordinates, and the notice shows once', async ({
  open,
}) => {
  const phone = await open({ permissions: [] });
  await phone.signIn(newEmail());
  await phone.addJobOrder();
  await phone.punch('08:00', 'Clock in');
  await sees(phone, 'Location is not allowed');
  await phone.tap('OK');
  await phone.page.reload();
  await phone.punch('09:00', 'Clock out');
  await sees(phone, '1:00 (1.0 h)');
  await sees(phone, 'Synced');
  await expect(phone.text('Location is not allowed')).toHaveCount(0);
  await phone.tap(/^Closed/);
  await expect(phone.text('Not recorded')).toHaveCount(2);
});
