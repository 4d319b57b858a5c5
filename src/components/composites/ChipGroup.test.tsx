import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { ChipGroup } from './ChipGroup';

const OPTIONS = [
  { value: 'annual', label: 'Annual' },
  { value: 'study', label: 'Study' },
];
const STUDY_LAYOUT = { x: 900, width: 100 };
const CENTERED_OFFSET = 950 - Dimensions.get('window').width / 2;

const { scrollTo } = ScrollView.prototype;

function createGroup(value: string) {
  return <ChipGroup label="Leave type" options={OPTIONS} value={value} onChange={jest.fn()} />;
}

function renderGroup(value: string) {
  render(createGroup(value));
  fireEvent(screen.getByRole('radio', { name: 'Study' }), 'layout', {
    nativeEvent: { layout: STUDY_LAYOUT },
  });
}

beforeEach(() => jest.mocked(scrollTo).mockClear());

it('scrolls to the chip that is selected initially', () => {
  renderGroup('study');

  expect(scrollTo).toHaveBeenCalledWith({ x: CENTERED_OFFSET, animated: false });
});

it('scrolls to the chip that becomes selected', () => {
  renderGroup('annual');

  screen.rerender(createGroup('study'));

  expect(jest.mocked(scrollTo).mock.calls).toEqual([[{ x: CENTERED_OFFSET, animated: true }]]);
});
