/**
 * The whole fonts are only declared, and ahead of the page's other styles. A browser then fetches one just for a
 * letter that its small cut (scripts/cutFonts.ts) lacks.
 */
import { Asset } from 'expo-asset';
import { fontFiles } from './fontFiles';

const style = document.createElement('style');
document.head.prepend(style);
for (const [family, file] of Object.entries(fontFiles)) {
  const { uri } = Asset.fromModule(file);
  style.sheet!.insertRule(`@font-face { font-family: ${family}; src: url("${uri}"); font-display: swap }`);
}

export const useTypefaces = (): boolean => true;
