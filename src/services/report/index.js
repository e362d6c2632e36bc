import Mustache from 'mustache';
import { reportSections } from './sections.js';
import { TEMPLATE } from './template.js';

const NAME_LENGTH = 40;

const fileWords = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .slice(0, NAME_LENGTH)
    .match(/[a-z\d]+/gi) ?? [];

/** The printable report of a summary, and a name for its file. */
export function buildReport(words, summary, madeAt) {
  const { t, language } = words;
  const { jobOrder, period } = summary;
  const fileName = [
    t('report.fileName'),
    ...fileWords(jobOrder.employerLabel),
    `${period.from}_${period.to}`,
  ].join('-');
  const sections = reportSections(words, summary, madeAt);
  return {
    fileName,
    html: Mustache.render(TEMPLATE, {
      language,
      fileName,
      title: t('report.title'),
      workerName: t('report.workerName'),
      sections,
    }),
  };
}
