import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('ignores a second press while the first is pending', () => {
  const save = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={save} />);

  pressSave();
  pressSave();

  expect(save).toHaveBeenCalledTimes(1);
});

it('accepts another press once the first has settled', async () => {
  const result = Promise.resolve();
  const save = jest.fn(() => result);
  render(<Button label="Save" onPress={save} />);

  pressSave();
  await result;
  pressSave();

  expect(save).toHaveBeenCalledTimes(2);
});

it.each(['isLoading', 'isDisabled'])('ignores a press when %s is set', (propName) => {
  const save = jest.fn();
  render(<Button label="Save" onPress={save} {...{ [propName]: true }} />);

  pressSave();

  expect(save).not.toHaveBeenCalled();
});
