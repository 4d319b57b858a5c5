import { apiClient } from './client';
import type { DeviceSummary } from './generated';

const PUSH_TOKEN_PATH = '/devices/current/push-token';

export async function fetchDevices(): Promise<DeviceSummary[]> {
  return (await apiClient.get<DeviceSummary[]>('/devices')).data;
}

export async function revokeDevice(deviceId: string): Promise<void> {
  await apiClient.delete(`/devices/${deviceId}`);
}

export async function savePushToken(token: string): Promise<void> {
  await apiClient.put(PUSH_TOKEN_PATH, { token });
}

export async function deletePushToken(): Promise<void> {
  await apiClient.delete(PUSH_TOKEN_PATH);
}
