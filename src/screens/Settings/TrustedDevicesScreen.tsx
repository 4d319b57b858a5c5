import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/composites/ConfirmationSheet';
import { showToast } from '@/components/composites/Toast';
import { DetailLayout } from '@/components/layouts/DetailLayout';
import { Typography } from '@/components/primitives/Typography';
import { useDevices, useRevokeDevice } from '@/hooks/devices';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ErrorBanner } from '@/screens/shared/ErrorBanner';
import { UnsyncedDraftsWarning } from '@/screens/shared/UnsyncedDraftsWarning';
import type { DeviceSummary } from '@/services/generated';

import { DeviceCard } from './components/DeviceCard';

export function TrustedDevicesScreen() {
  const { t } = useTranslation('account');
  const devices = useDevices();
  const [selectedDevice, setSelectedDevice] = useState<DeviceSummary | null>(null);

  return (
    <DetailLayout title={t('devices.title')} query={devices}>
      <Typography color="textMuted" className="pb-1.5">
        {t('devices.description')}
      </Typography>
      {devices.data?.map((device) => (
        <DeviceCard key={device.id} device={device} onRevoke={() => setSelectedDevice(device)} />
      ))}
      {selectedDevice && (
        <RevokeSheet device={selectedDevice} onClosed={() => setSelectedDevice(null)} />
      )}
    </DetailLayout>
  );
}

function RevokeSheet({ device, onClosed }: { device: DeviceSummary; onClosed: () => void }) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const revocation = useRevokeDevice();
  const [isOpen, setIsOpen] = useState(true);
  const { label, isCurrent } = device;

  function handleRevoked() {
    setIsOpen(false);
    showToast(t('devices.revoked', { label }));
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      title={t('devices.revokeTitle', { label })}
      description={t(isCurrent ? 'devices.revokeCurrentDescription' : 'devices.revokeDescription')}
      confirmLabel={t('devices.revoke')}
      isLoading={revocation.isPending}
      isConfirmDisabled={!isOnline}
      onConfirm={() => revocation.mutate(device, { onSuccess: handleRevoked })}
    >
      {isCurrent && <UnsyncedDraftsWarning />}
      <ErrorBanner error={revocation.error} />
    </ConfirmationSheet>
  );
}
