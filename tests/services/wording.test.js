import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { en } from '../../src/i18n/en.js';
import { es } from '../../src/i18n/es.js';
import { createWording } from '../../src/i18n/wording.js';
import { at } from '../support/samples.js';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const sources = ['core', 'src']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((name) => name.endsWith('.js'))
      .map((name) => readFileSync(`${folder}/${name}`, 'utf8')),
  )
  .join('\n');

test('English and Spanish have the same keys and placeholders', () => {
  const outline = (tree) => flatten(tree).map(([key, text]) => [key, text.match(/%\{\w+\}/g)?.sort()]);
  assert.deepEqual(outline(es), outline(en));
});

test('every key and every refusal named in the code has its text', () => {
  const named = (pattern, prefix = '') => [...sources.matchAll(pattern)].map(([, key]) => prefix + key);
  const texts = new Map(flatten(en));
  const keys = [...named(/\bt\('([\w.]+)'/g), ...named(/new Refusal\('(\w+)'/g, 'problems.')];
  // A missing country is asked for, not reported.
  assert.deepEqual(
    keys.filter((key) => !texts.has(key) && !texts.has(`${key}.other`)),
    ['problems.country_needed'],
  );
});

test('Spanish uses Mexican numbers, and times follow the 12 or 24 hour setting', () => {
  const spanish = createWording('es', false);
  assert.deepEqual(
    [spanish.money(123_456), spanish.worked(510), spanish.time(at('00:05'))],
    ['$1,234.56', '8:30 (8.5\u00a0h)', '12:05\u00a0a.m.'],
  );
  assert.deepEqual(
    [true, false].map((is24) => createWording('en', is24).time(at('16:30:59'))),
    ['16:30', '4:30\u00a0PM'],
  );
});
