import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { StackRoutes } from '@/constants/routes';

import { ColleagueDetail } from '../components/colleague-detail';

export function ColleagueScreen(): ReactNode {
  const navigation = useNavigation();
  const { colleagueId } = useRoute<RouteProp<StackRoutes, 'Colleague'>>().params;
  return <ColleagueDetail id={colleagueId} onBack={navigation.goBack} />;
}
