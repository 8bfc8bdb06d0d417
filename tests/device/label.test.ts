import { labelPage } from '@/scripts/deviceLabel';
import { qrDrawing } from '@/utils/qrDrawing';

const PAYLOAD = 'SN=FOC1234X9AB;PC=7H2K9QAA;M=<b>Box</b>';
const OUTPUT = `Could not install umdns.\n\nModel: <b>Box</b>\nSerial: FOC1234X9AB\nPairing code: 7H2K9QAA\nQR code: ${PAYLOAD}\n`;

test.each(['\n', '\r\n'])('the label has the QR code, and the same facts as text (line end %j)', (end) => {
  const { serial, html } = labelPage(OUTPUT.replaceAll('\n', end));
  expect(serial).toBe('FOC1234X9AB');
  expect(html).toContain(`<path d="${qrDrawing(PAYLOAD).path}"/>`);
  expect(html).toContain('<dt>Pairing code</dt><dd>7H2K9QAA</dd>');
  expect(html).not.toContain('<b>');
});

test('a switch’s label has no QR code', () => {
  expect(labelPage('Model: Switch\nSerial: AABBCC001122\n').html).not.toContain('<svg');
});

test.each(['This device belongs to a site, so nothing was changed.\n', 'Serial: ../../x\n'])(
  'there is no label in %j',
  (output) => expect(labelPage(output)).toBeNull(),
);
