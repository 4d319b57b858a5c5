import { fireEvent, screen } from '@testing-library/react-native';

import type { FlowDetail } from '@/services/generated';
import { renderScreen } from '@/testing/renderScreen';

import { FlowDetailScreen } from '../FlowDetailScreen';

type RenderOptions = Parameters<typeof renderScreen>[1];

export async function renderFlowDetail(flow: FlowDetail, options: RenderOptions = {}) {
  const result = await renderScreen(FlowDetailScreen, {
    ...options,
    params: { flowId: flow.id, ...options.params },
    routes: { 'GET /flows/*': flow, ...options.routes },
  });
  await screen.findByText(`#${flow.number}`);

  /** Answers `route` with `response`, and every later fetch of the flow with `updatedFlow`. */
  function updateFlowOn(route: string, updatedFlow: FlowDetail, response: unknown = updatedFlow) {
    result.api.setRoute(route, () => {
      result.api.setRoute('GET /flows/*', updatedFlow);
      return response;
    });
  }
  return { ...result, updateFlowOn };
}

/** Presses the last button called `name`, which is the sheet's own while a sheet is open. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}
