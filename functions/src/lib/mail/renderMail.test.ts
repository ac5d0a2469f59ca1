import { expect, it } from 'vitest';

import { renderMail } from './renderMail';

it('keeps member text as text in the body, the link and the subject', () => {
  const { subject, text, html } = renderMail({
    to: 'defne@example.com',
    locale: 'tr',
    subject: 'Gala\r\nBcc: other@example.com',
    heading: '<b>Gala</b>',
    body: 'Tea & cake\nat five',
    action: { label: 'Open', url: 'https://links.mimoza.example/event/1?a="b"' },
  });

  expect(subject).toBe('Gala Bcc: other@example.com');
  expect(text).toContain('<b>Gala</b>\n\nTea & cake\nat five');
  expect(html).toContain('<html lang="tr">');
  expect(html).toContain('&lt;b&gt;Gala&lt;/b&gt;');
  expect(html).toContain('Tea &amp; cake<br>at five');
  expect(html).toContain('href="https://links.mimoza.example/event/1?a=&quot;b&quot;"');
});
