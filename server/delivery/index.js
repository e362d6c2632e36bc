import { Refusal } from '../../core/refusal.js';
import { emailSender } from './email.js';
import { codeMessage } from './messages.js';
import { smsSender } from './sms.js';

export function createDelivery({ local, email, sms }) {
  const senders = { email: email && emailSender(email), sms: sms && smsSender(sms) };
  return {
    /** The function that sends a code by `email` or `sms`. */
    channel(name) {
      if (!senders[name] && !local) throw new Refusal(`${name}_unavailable`);
      return async ({ contact, code, language }) => {
        if (local) console.log(`Sign-in code for ${contact}: ${code}`);
        await senders[name]?.(contact, codeMessage(language, code));
      };
    },
  };
}
