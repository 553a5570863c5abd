import { useWindowDimensions } from 'react-native';
import { DESK_WIDTH } from '@/theme/tokens';

/** Whether there is room for the sidebar, columns and tables. */
export const useDesk = (): boolean => useWindowDimensions().width >= DESK_WIDTH;
