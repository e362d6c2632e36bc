import nodemailer from 'nodemailer';
import { isLoopback } from '../../core/address.js';

const TIMEOUT_MS = 10_000;

export function emailSender({ url, from }) {
  const transport = nodemailer.createTransport({
    url,
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return (address, { subject, text }) =>
    transport.sendMail({ from, to: { name: '', address }, subject, text });
}
