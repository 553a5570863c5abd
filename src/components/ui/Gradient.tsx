import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '@/theme/tokens';

/** Both fill their parent, behind its other children. */
export function BrandGradient(): ReactNode {
  return (
    <LinearGradient
      colors={[palette.blue, palette.brand]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function PageGradient(): ReactNode {
  return <LinearGradient colors={[palette.page, palette['blue-fill']]} style={StyleSheet.absoluteFill} />;
}
