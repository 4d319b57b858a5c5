import { apiClient } from './client';
import type { DelegationCreation, DelegationOverview, DelegationSummary } from './generated';

export async function fetchDelegationOverview(): Promise<DelegationOverview> {
  return (await apiClient.get<DelegationOverview>('/delegations')).data;
}

export async function createDelegation(creation: DelegationCreation): Promise<DelegationSummary> {
  return (await apiClient.post<DelegationSummary>('/delegations', creation)).data;
}

export async function endDelegation(delegationId: string): Promise<void> {
  await apiClient.delete(`/delegations/${delegationId}`);
}
