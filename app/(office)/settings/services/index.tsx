import { backOfficeScreen } from '@/components/domain/frame/later';

export default backOfficeScreen('ServiceList');
