import { memo } from 'react';
import { Dashboard } from '@/components/domain/dashboard/Dashboard';

export default memo(Dashboard);
