import type { Option } from '@/components/ui';
import { WEEKDAYS } from '@/domain/series/words';

export const WEEKDAY_OPTIONS: Option[] = WEEKDAYS.map((label, index) => ({ value: String(index), label }));
