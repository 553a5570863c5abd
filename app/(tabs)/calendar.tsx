import { memo } from 'react';
import { Calendar } from '@/components/domain/frame/later';

export default memo(Calendar);
