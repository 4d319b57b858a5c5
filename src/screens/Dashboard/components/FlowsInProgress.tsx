import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/composites/ActionRow';
import { SectionHeading } from '@/components/composites/SectionHeading';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FlowRow } from '@/screens/shared/FlowRow';
import type { FlowSummary } from '@/services/generated';

export function FlowsInProgress({ flows }: { flows: FlowSummary[] }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const seeAllButton = flows.length > 0 && (
    <Button
      variant="link"
      size="compact"
      label={t('dashboard.seeAll')}
      onPress={() => navigation.navigate('MyFlows', { status: 'pending' })}
    />
  );
  return (
    <>
      <SectionHeading
        title={t('dashboard.inProgress')}
        trailing={seeAllButton}
        className="-mb-2 -mt-1 min-h-touch"
      />
      {flows.map((flow) => (
        <FlowRow key={flow.id} flow={flow} />
      ))}
      {flows.length === 0 && (
        <Card padding="rows">
          <ActionRow
            icon="paper-plane-outline"
            tone="accent"
            label={t('dashboard.nothingInProgress')}
            description={t('dashboard.nothingInProgressDescription')}
            onPress={() => navigation.navigate('StartFlow')}
          />
        </Card>
      )}
    </>
  );
}
