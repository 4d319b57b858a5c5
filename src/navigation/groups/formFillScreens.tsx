import { FormFillScreen } from '@/screens/FormFill/FormFillScreen';

import { Stack } from '../navigators';

export const formFillScreens = <Stack.Screen name="FormFill" component={FormFillScreen} />;
