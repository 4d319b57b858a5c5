import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { IconTile } from '@/components/primitives/IconTile';
import { Touchable } from '@/components/primitives/Touchable';
import { Typography } from '@/components/primitives/Typography';
import { useCurrentUser } from '@/hooks/useCurrentUser';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

const SHORTCUTS = {
  StartFlow: { labelKey: 'startFlow.title', icon: 'add-outline', tone: 'accent' },
  ApplyLeave: { labelKey: 'dashboard.applyLeave', icon: 'sunny-outline', tone: 'success' },
  Management: { labelKey: 'management.title', icon: 'people-outline', tone: 'info' },
  TeamCalendar: { labelKey: 'dashboard.whoIsAway', icon: 'people-outline', tone: 'info' },
  History: { labelKey: 'history.title', icon: 'time-outline', tone: 'neutral' },
} as const;

export function Shortcuts() {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const hasTwoRows = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const teamRoute = useCurrentUser().isManager ? 'Management' : 'TeamCalendar';
  const routeNames = ['StartFlow', 'ApplyLeave', teamRoute, 'History'] as const;
  return (
    <Card padding="none" className="flex-row flex-wrap gap-y-3 px-2 py-3.5">
      {routeNames.map((routeName) => {
        const { labelKey, icon, tone } = SHORTCUTS[routeName];
        return (
          <Touchable
            key={routeName}
            aria-label={t(labelKey)}
            onPress={() => navigation.navigate(routeName)}
            className={`items-center gap-1.5 px-0.5 ${hasTwoRows ? 'w-1/2' : 'w-1/4'}`}
          >
            <IconTile icon={icon} tone={tone} size="large" />
            <Typography variant="caption" className="text-center">
              {t(labelKey)}
            </Typography>
          </Touchable>
        );
      })}
    </Card>
  );
}
