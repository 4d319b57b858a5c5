import { screen } from '@testing-library/react-native';

import { pressControl, typeSearchText } from '@/testing/interactions';
import { createFormSummary } from '@/testing/listFactories';
import { renderScreen } from '@/testing/renderScreen';

import { StartFlowScreen } from './StartFlowScreen';

const FORMS = [
  createFormSummary(),
  createFormSummary({ id: 'form-travel', name: 'Đơn công tác', category: 'Travel' }),
  createFormSummary({ id: 'form-retired', name: 'Petty cash', isActive: false }),
];

function renderStartFlow(forms = FORMS) {
  return renderScreen(StartFlowScreen, { routes: { 'GET /forms': forms } });
}

function listVisibleFormNames() {
  return FORMS.map((form) => form.name).filter((name) => screen.queryByRole('button', { name }));
}

it('lists the active forms only', async () => {
  await renderStartFlow();

  await screen.findByRole('searchbox');
  expect(listVisibleFormNames()).toEqual(['Expense claim', 'Đơn công tác']);
});

it('filters by category', async () => {
  await renderStartFlow();

  await pressControl('radio', 'Finance');

  expect(listVisibleFormNames()).toEqual(['Expense claim']);
});

it('searches without regard to case and accents', async () => {
  await renderStartFlow();

  await typeSearchText('DON cong');

  expect(listVisibleFormNames()).toEqual(['Đơn công tác']);
});

it('clears a search that matches nothing', async () => {
  await renderStartFlow();
  await typeSearchText('parking');

  await pressControl('button', 'Clear search and filters');

  expect(listVisibleFormNames()).toHaveLength(2);
});

it('opens the chosen form', async () => {
  const { getCurrentRoute } = await renderStartFlow();

  await pressControl('button', 'Expense claim');

  expect(getCurrentRoute()).toMatchObject({ name: 'FormFill', params: { formId: 'form-expense' } });
});

it('points to the administrator when there is no form', async () => {
  await renderStartFlow([]);

  expect(await screen.findByText('No forms available — ask your administrator')).toBeOnTheScreen();
});
