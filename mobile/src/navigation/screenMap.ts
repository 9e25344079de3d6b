import type { ComponentType } from 'react';

import type { RootStackParamList, ScreenProps } from '@/types/routes';

export type ScreenMap = {
  [Name in keyof RootStackParamList]?: ComponentType<ScreenProps<Name>>;
};
