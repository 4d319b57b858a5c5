import { screen } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';

import { createDraft } from '@/testing/drafts';

import {
  createField,
  EXPENSES,
  flushTasks,
  pressButton,
  renderFormFill,
  typeText,
} from './testing/renderFormFill';

const FIELDS = Array.from({ length: 200 }, (_, index) =>
  createField('text', `Field${index}`, { required: true }),
);

/** Returns a function that lists the props of each `component` render since this call. */
function recordRenders(component) {
  const spy = jest.spyOn(component.prototype, 'render');
  return () => spy.mock.contexts.map(({ props }) => props);
}

function getLabels(renders) {
  return renders.map((props) => props['aria-label']);
}

afterEach(() => jest.restoreAllMocks());

it('renders one input once for a keystroke in a 200-field form, autosave included', async () => {
  await renderFormFill(FIELDS);
  const getInputRenders = recordRenders(TextInput);

  typeText('Field120', 'a');
  await screen.findByText('Draft saved');

  expect(getLabels(getInputRenders())).toEqual(['Field120']);
});

it('renders one input once for a keystroke that clears one of 200 errors', async () => {
  await renderFormFill(FIELDS);
  await pressButton('Submit');
  const getInputRenders = recordRenders(TextInput);

  typeText('Field120', 'a');
  await flushTasks();

  expect(getLabels(getInputRenders())).toEqual(['Field120']);
});

it('renders one cell and its total for a keystroke in a 500-row table', async () => {
  const expenses = Array.from({ length: 500 }, () => ({ item: 'Taxi', amount: '1' }));
  await renderFormFill([EXPENSES], { draft: createDraft({ values: { expenses } }) });
  const getInputRenders = recordRenders(TextInput);
  const getTextRenders = recordRenders(Text);

  typeText('Amount, row 250', '12');

  expect(getLabels(getInputRenders())).toEqual(['Amount, row 250']);
  expect(getTextRenders().map((props) => props.children)).toEqual(['Total', '511.00']);
});
