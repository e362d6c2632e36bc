import { execFileSync } from 'node:child_process';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { openPhone } from '../support/browser.js';
import { newEmail } from '../support/samples.js';
import { startServer } from '../support/server.js';

export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const server = await startServer();
    await use(server);
    await server.stop('SIGKILL');
  },

  /** Opens phones. A test fails if one throws, or contacts any host but the server. */
  async open({ server }, use) {
    const phones = [];
    await use(async (options) => phones[phones.push(await openPhone(server, options)) - 1]);
    for (const [index, { page, context }] of phones.entries()) {
      if (test.info().status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: test.info().outputPath(`failure-${index}.png`) });
      await context.close();
    }
    expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
  },

  /** Signed in, with one job order. `second()` signs another phone in to the same account. */
  async phone({ open }, use) {
    const email = newEmail();
    const signedIn = (options) => open(options).then((phone) => phone.signIn(email).then(() => phone));
    const phone = await signedIn();
    await phone.addJobOrder();
    await use(Object.assign(phone, { email, second: signedIn }));
  },
});

export const sees = (phone, text) => expect(phone.text(text).first()).toBeVisible();

const LONGEST_MOTION_MS = 250;

/** Saves a screenshot, and checks that axe finds nothing serious in it. */
export async function snap({ page }, name) {
  await page.waitForTimeout(LONGEST_MOTION_MS);
  await page.screenshot({ path: `test-results/screens/${name}.png` });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('iframe').analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
}

/** Prints HTML to a real PDF, and gives the text of each page. */
export async function printedPages({ context }, html, name) {
  const page = await context.newPage();
  const path = `test-results/pdf/${name}.pdf`;
  await page.setContent(html);
  await page.pdf({ path, preferCSSPageSize: true });
  await page.close();
  expect(execFileSync('pdfinfo', [path], { encoding: 'utf8' })).toContain('(letter)');
  return execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' })
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/\s+/g, ' '));
}
