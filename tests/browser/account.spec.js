import { newEmail } from '../support/samples.js';
import { scratchDir } from '../support/scratch.js';
import { generateHistory } from '../support/seasons.js';
import { expect, sees, snap, test } from './fixtures.js';

async function syncNow(phone) {
  await phone.badge().click();
  await Promise.all([phone.page.waitForResponse(/\/(sync|auth)\//), phone.tap('Sync now')]);
  await expect(phone.button('Sync now')).not.toHaveAttribute('aria-busy', 'true');
  await phone.back();
}

test('a phone number without a country is asked about, and the language chosen here stays', async ({
  open,
  server,
}) => {
  const phone = await open();
  await phone.choose('Español');
  await phone.fill({ 'Correo o teléfono': '(662) 234-5678' });
  await phone.tap('Enviar código');
  await phone.tap('México (+52)');
  const code = await server.codeFor('+526622345678');
  await phone.fill({ Código: code === '000000' ? '111111' : '000000' });
  await phone.tap('Entrar');
  await sees(phone, 'Ese código no es');
  await phone.fill({ Código: ` ${code.slice(0, 3)} ${code.slice(3)}` });
  await phone.tap('Entrar');
  await sees(phone, 'Órdenes de trabajo');
});

test('a shift closed on another phone can be kept running, or accepted', async ({ phone }) => {
  await phone.punch('08:00', 'Clock in');
  await syncNow(phone);
  const second = await phone.second();
  for (const [time, shown, answer, nextPunch] of [
    ['12:00', '12:00 PM', 'Keep working', 'Clock out'],
    ['16:30', '4:30 PM', 'Accept', 'Clock in'],
  ]) {
    await second.punch(time, 'Clock out');
    await syncNow(second);
    await syncNow(phone);
    await sees(phone, `Closed on another phone at ${shown}. Accept, or keep working?`);
    await snap(phone, 'other-phone');
    await phone.tap(answer);
    await syncNow(phone);
    await syncNow(second);
    for (const each of [phone, second]) await expect(each.button(nextPunch)).toBeVisible();
  }
});

test('of two shifts opened offline, the worker is asked to close the other', async ({ phone }) => {
  const second = await phone.second();
  await phone.context.setOffline(true);
  await second.punch('08:00', 'Clock in');
  await syncNow(second);
  await phone.punch('11:00', 'Clock in');
  await phone.setTime('13:00');
  await phone.context.setOffline(false);
  await phone.tap('Close the other shift');
  await phone.fill({ 'Clock out time': '12:00', Reason: 'Old phone' });
  await phone.tap('Save');
  await phone.punch('16:00', 'Clock out');
  await expect(phone.text('Check this shift')).toHaveCount(2);
  await expect(phone.page.getByTestId('total-net')).toContainText('8:00');
});

test('signing out warns of pending work and keeps it from the next person', async ({ phone }) => {
  await phone.context.setOffline(true);
  await phone.punch('08:00', 'Clock in');
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await sees(phone, '1 change is only on this phone.');
  await phone.tap('Sign out');
  await sees(phone, 'Email or phone');
  await phone.context.setOffline(false);
  await phone.signIn(newEmail());
  await phone.back();
  await sees(phone, 'Add your job order');
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await phone.signIn(phone.email);
  await sees(phone, 'Working since 8:00 AM');
  await sees(phone, 'Synced');
});

test('deleting the account needs the server, and another phone may export first', async ({ phone }) => {
  const second = await phone.second();
  await sees(second, 'Synced');
  await phone.context.setOffline(true);
  await phone.tab('Settings');
  await phone.tap('Delete account');
  await phone.tap('Delete everything');
  await sees(phone, 'nothing was cleared');
  await phone.context.setOffline(false);
  await phone.tap('Delete everything');
  await phone.signIn(phone.email);
  await sees(phone, 'Add your job order');
  await expect(phone.text('earlier account')).toHaveCount(0);

  await syncNow(second);
  await second.tap('Export my records');
  expect(await second.exportedHtml()).toContain('Sunrise Farms');
  await second.tab('Clock');
  await second.tap('Clear this phone');
  await second.tap('Clear this phone');
  await sees(second, 'Email or phone');
});

test('after the server loses the account, the worker signs in again and uploads the records', async ({
  phone,
  server,
}) => {
  await server.stop();
  server.env.DATA_DIR = scratchDir();
  await server.start();
  await phone.punch('08:00', 'Clock in');
  await sees(phone, 'Your sign-in has expired');
  await phone.punch('09:00', 'Clock out');
  await phone.tap('Sign in');
  await phone.signIn(phone.email);
  await phone.tap('Upload them to this account');
  await sees(phone, 'Sunrise Farms');
  await phone.back();
  await sees(phone, 'Synced');
  await sees(await phone.second(), '1:00 (1.0 h)');
});

test('a refused item is shown with its reason', async ({ phone }) => {
  const results = [{ status: 422, code: 'a_future_rule', message: 'clockIn: not allowed' }];
  await phone.context.route('**/sync/push', (route) => route.fulfill({ json: { results } }));
  await phone.punch('08:00', 'Clock in');
  await expect(phone.badge()).toHaveAccessibleName('Sync: 1 refused');
  await phone.badge().click();
  await sees(phone, 'The server did not accept it. (clockIn: not allowed)');
  await snap(phone, 'refused-item');
});

test('a long first download shows progress and does not ask for a job order', async ({ open, server }) => {
  const worker = await server.signIn();
  await worker.pushRecords(generateHistory('download', 1, '2026-07-14').reverse());
  // The bar fades in by the wall clock.
  const phone = await open({ time: null });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await phone.context.route(/since=[1-9]/, (route) => held.then(() => route.continue()));
  await phone.signIn(worker.user.email);
  await sees(phone, '500 of 1,108 records');
  await snap(phone, 'download');
  release();
  await expect(phone.button('Clock in')).toBeVisible();
});
