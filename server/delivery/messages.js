// Each text stays within 70 characters: one SMS, even with accents.
const MESSAGES = {
  en: (code) => ({
    subject: 'Your Shift Clock code',
    text: `${code} is your Shift Clock code. It lasts 10 minutes.`,
  }),
  es: (code) => ({
    subject: 'Tu código de Reloj de Turnos',
    text: `${code} es tu código de Reloj de Turnos. Dura 10 minutos.`,
  }),
};

export const codeMessage = (language, code) => MESSAGES[language](code);
