import {
  createAttachment,
  createCompletedFlow,
  createSingleField,
  createStep,
} from '@/testing/flowDetailFactories';
import { LENA } from '@/testing/people';

import { buildFlowHtml } from './flowDocument';

function buildHtml(overrides = {}, context = {}) {
  const flow = createCompletedFlow(overrides);
  return buildFlowHtml({
    flow,
    images: new Map(),
    language: 'en',
    timeZone: 'UTC',
    repeatsTableHeaders: true,
    ...context,
  });
}

function createTable(columnCount, rows) {
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    key: `c${index}`,
    label: `Column ${index}`,
    type: 'number',
  }));
  return createSingleField({ type: 'table', columns }, rows);
}

it.each([
  'Alder Group',
  'Expense claim',
  'Request #1042',
  'Daniel Reyes',
  'daniel@alder.example',
  'Maya Okafor',
  '6 Mar 2020, 23:30',
])('contains %s', (expectedText) => {
  expect(buildHtml()).toContain(expectedText);
});

it("gives times in the organization's time zone", () => {
  expect(buildHtml({}, { timeZone: 'Asia/Tokyo' })).toContain('7 Mar 2020, 08:30');
});

it('uses the labels and the decimal separator of the language', () => {
  const html = buildHtml({}, { language: 'vi' });

  expect(html).toContain('Người yêu cầu');
  expect(html).toContain('219,75');
});

it('escapes every text that a user wrote', () => {
  const text = '"><script>';
  const user = { id: 'user-1', name: text };
  const reassignment = {
    actor: user,
    fromUser: user,
    toUser: user,
    comment: text,
    createdAt: null,
  };
  const attachment = createAttachment({ name: text });

  const html = buildHtml(
    {
      organizationName: text,
      formName: text,
      title: text,
      initiator: user,
      initiatorEmail: text,
      fields: [
        { type: 'text', key: 'text', label: text },
        { type: 'image', key: 'image', label: text },
        {
          type: 'table',
          key: 'table',
          label: text,
          columns: [{ key: 'c', label: text, type: 'text' }],
        },
      ],
      values: { text, image: [attachment.id], table: [{ c: text }] },
      attachments: [attachment],
      steps: [
        createStep({
          approver: user,
          onBehalfOf: user,
          comment: text,
          reassignments: [reassignment],
        }),
      ],
    },
    { images: new Map([[attachment.id, 'data:,']]) },
  );

  expect(html).not.toContain('<script');
});

it('lists an empty field as not provided', () => {
  expect(buildHtml(createSingleField({ type: 'signature' }, null))).toContain('Not provided');
});

it('inlines a signature', () => {
  const attachment = createAttachment({ mimeType: 'image/png' });
  const images = new Map([[attachment.id, 'data:image/png;base64,aGk=']]);

  const html = buildHtml(
    { ...createSingleField({ type: 'signature' }, attachment.id), attachments: [attachment] },
    { images },
  );

  expect(html).toContain('<img src="data:image/png;base64,aGk="');
});

it('rounds a table total half away from zero', () => {
  expect(buildHtml(createTable(1, [{ c0: '1.005' }]))).toContain('>1.01<');
});

it('splits a table of 20 columns into four that fit the page', () => {
  const html = buildHtml(createTable(20, [{ c0: '1' }]));

  expect(html.match(/<table>/g)).toHaveLength(4);
  expect(html.match(/Column \d+/g)).toHaveLength(20);
});

it('gives each block of rows a header if the printer repeats none', () => {
  const table = createTable(1, Array(80).fill({ c0: '1' }));

  const html = buildHtml(table, { repeatsTableHeaders: false });

  expect(html.match(/Column 0/g)).toHaveLength(7);
  expect(html.match(/80\.00/g)).toHaveLength(1);
});

it('says on whose behalf a delegate decided', () => {
  const steps = [createStep({ status: 'approved', onBehalfOf: LENA })];

  expect(buildHtml({ steps })).toContain('On behalf of Lena Weber');
});
