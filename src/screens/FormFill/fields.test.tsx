import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';
import { SIGNATURE_BASE64 } from '@/platform/testing/fakeViews';

import {
  createField,
  flushTasks,
  pressButton,
  renderFormFill,
  submitAndGetValues,
  typeText,
} from './testing/renderFormFill';

const CHOICES = ['Sales', 'Design', 'Legal'];
const MARCH = { min: '2027-03-02', max: '2027-03-31' };

async function leaveInput(label) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await flushTasks();
}

describe('the submitted value', () => {
  it.each([
    ['text', 'R&D <pilot>', 'R&D <pilot>'],
    ['longtext', 'First\nSecond', 'First\nSecond'],
    ['email', 'maya@alder.example ', 'maya@alder.example'],
    ['number', '1.234,50', '1234.50'],
  ])('of a %s field with the text %p is %p', async (type, text, expected) => {
    const { api } = await renderFormFill([createField(type, 'Answer')]);

    typeText('Answer', text);

    expect(await submitAndGetValues(api)).toEqual({ answer: expected });
  });

  it('of a date field is the chosen day', async () => {
    const { api } = await renderFormFill([createField('date', 'Date', MARCH)]);

    await pressButton('Date');
    fireEvent.press(await screen.findByLabelText(/Thursday 4 March 2027/));

    expect(await submitAndGetValues(api)).toEqual({ date: '2027-03-04' });
  });

  it('of a time field is the chosen time', async () => {
    const { api } = await renderFormFill([createField('time', 'Start')]);

    await pressButton('Start');
    typeText('Choose a time', '14:30');

    expect(await submitAndGetValues(api)).toEqual({ start: '14:30' });
  });

  it('of a dropdown is the picked choice', async () => {
    const { api } = await renderFormFill([createField('dropdown', 'Team', { choices: CHOICES })]);

    if (Platform.OS === 'ios') await pressButton('Team');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'Design', 2);

    expect(await submitAndGetValues(api)).toEqual({ team: 'Design' });
  });

  it('of a multiselect has the ticked choices in the order of the form', async () => {
    const field = createField('multiselect', 'Teams', { choices: CHOICES });
    const { api } = await renderFormFill([field]);

    for (const name of ['Legal', 'Design', 'Sales', 'Design']) {
      fireEvent.press(screen.getByRole('checkbox', { name }));
    }

    expect(await submitAndGetValues(api)).toEqual({ teams: ['Sales', 'Legal'] });
  });

  it('of a ticked checkbox is true', async () => {
    const { api } = await renderFormFill([createField('checkbox', 'Agreed')]);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Agreed' }));

    expect(await submitAndGetValues(api)).toEqual({ agreed: true });
  });

  it('of a rating is the number of stars', async () => {
    const { api } = await renderFormFill([createField('rating', 'Score')]);

    fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));

    expect(await submitAndGetValues(api)).toEqual({ score: 4 });
  });

  it('of a signature is the id of its uploaded PNG', async () => {
    const { api, adapters } = await renderFormFill([createField('signature', 'Signature')]);

    await pressButton('Sign Signature');
    fireEvent.press(screen.getByLabelText('Signature pad'));
    await pressButton('Use signature');

    const [upload] = api.getRequests('POST /attachments');
    expect(adapters.fileStore.createTemporaryFile).toHaveBeenCalledWith(
      'Signature.png',
      'image/png',
      SIGNATURE_BASE64,
    );
    expect(await submitAndGetValues(api)).toEqual({ signature: upload.body.get('id') });
  });
});

describe('a number field', () => {
  it('keeps a trailing separator while the user types', async () => {
    await renderFormFill([createField('number', 'Price')]);

    typeText('Price', '12,');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('12,');
  });

  it('asks to retype an ambiguous number once the user leaves it', async () => {
    await renderFormFill([createField('number', 'Price')]);

    typeText('Price', '1,234');
    await leaveInput('Price');

    expect(screen.getByRole('alert')).toHaveTextContent(/without a thousands separator/);
  });

  it('reads a comma before three digits as decimal in Vietnamese', async () => {
    const { api } = await renderFormFill([createField('number', 'Price')]);
    await act(() => i18n.changeLanguage('vi'));

    typeText('Price', '1,234');
    await pressButton('Gửi');

    expect(api.getRequests('PUT /flows/*')[0].body.values).toEqual({ price: '1.234' });
  });
});

it('reports no required field before Submit', async () => {
  await renderFormFill([createField('text', 'Purpose', { required: true })]);

  await leaveInput('Purpose');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('disables the days outside the range of a date field', async () => {
  await renderFormFill([createField('date', 'Date', MARCH)]);

  await pressButton('Date');

  expect(await screen.findByLabelText(/Monday 1 March 2027/)).toBeDisabled();
});

it('does not accept an empty signature', async () => {
  await renderFormFill([createField('signature', 'Signature')]);

  await pressButton('Sign Signature');

  expect(screen.getByRole('button', { name: 'Use signature' })).toBeDisabled();
});

it('keeps the signature pad open when the device cannot store the drawing', async () => {
  const { adapters } = await renderFormFill([createField('signature', 'Signature')]);
  adapters.fileStore.keepFile.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Sign Signature');
  fireEvent.press(screen.getByLabelText('Signature pad'));
  await pressButton('Use signature');

  expect(screen.getByRole('alert')).toHaveTextContent(/signature couldn’t be saved/);
});

it.each(['root', 'type', 'length'])('requires a field whose key is %p', async (key) => {
  await renderFormFill([createField('text', 'Answer', { key, required: true })]);

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in to continue.');
});
