import { openShelf } from './shelf';

export const vault = openShelf('unsent');
