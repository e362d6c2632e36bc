import { expect, sees, test } from './fixtures.js';

async function openForm(phone) {
  await phone.tap('Job orders');
  await phone.tap(/^Sunrise Farms/);
  await phone.tap('Edit job order');
}

test('bad input is explained and kept, leaving asks first, and a new rate is confirmed and logged', async ({
  phone,
}) => {
  await phone.punch('08:00', 'Clock in');
  await openForm(phone);
  await phone.fill({ 'Hourly rate': '1,234' });
  await phone.tap('Save');
  await sees(phone, 'Type 1234 or 1.234.');
  await phone.back();
  await phone.tap('Keep editing');
  await expect(phone.field('Hourly rate')).toHaveValue('1,234');
  await phone.fill({ 'Hourly rate': '16,5' });
  await phone.tap('Save');
  await phone.tap('Change the rate');
  await sees(phone, 'Hourly rate: changed from $15.00 to $16.50');
});

test('deleting is blocked by an open shift, and otherwise says what goes with it', async ({ phone }) => {
  await phone.punch('08:00', 'Clock in');
  await openForm(phone);
  await phone.tap('Delete job order');
  await sees(phone, 'has an open shift');
  await phone.page.reload();
  await phone.punch('09:00', 'Clock out');
  await openForm(phone);
  await phone.tap('Delete job order');
  await sees(phone, 'This also deletes 1 shift and 0 paystubs.');
  await phone.choose('Entered by mistake');
  await phone.tap('Delete job order');
  await sees(phone, 'Add your job order to start tracking.');
});

test('two job orders in one day, and a shift moved from one to the other', async ({ phone }) => {
  await phone.tap('Job orders');
  await phone.tap('Add job order');
  await phone.fill({
    Employer: 'Valley Packing',
    'Start date': '2026-08-01',
    'End date': '2026-08-31',
    'Hourly rate': '20',
    'Offered hours per day': '7:30',
  });
  await phone.tap('Save');
  await sees(phone, 'Aug 1 – Aug 31, 2026');
  await phone.back();
  await phone.punch('06:00', 'Clock in');
  await phone.punch('08:00', 'Clock out');
  await phone.tap(/^Job order: Sunrise/);
  await phone.tap(/^Valley Packing/);
  await phone.punch('09:00', 'Clock in');
  await sees(phone, "Today is outside this job order's dates");
  await phone.punch('12:00', 'Clock out');
  await expect(phone.page.getByTestId('total-net')).toContainText('5:00');
  await phone.tap(/^Closed 2:00/);
  await phone.tap('Correct times');
  await phone.tap(/^Job order: Sunrise/);
  await phone.tap(/^Valley Packing/);
  await phone.choose('Wrong button');
  await phone.tap('Save');
  await phone.back();
  await phone.tab('Summary');
  await sees(phone, '$100.00');
});
