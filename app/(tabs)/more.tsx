import { memo } from 'react';
import { MoreScreen } from '@/components/domain/frame/MoreScreen';

export default memo(MoreScreen);
