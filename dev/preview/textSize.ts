import { Dimensions } from 'react-native';
import { typography } from '@/components/ui';

/** A browser has no text size setting: this scales each text style as a phone would. */
export function imitateTextSize(fontScale: number): void {
  if (fontScale === 1) return;
  Dimensions.get('window').fontScale = fontScale;
  const rules = Object.values(typography).map(({ fontSize, lineHeight, maxScale }) => {
    const scale = Math.min(fontScale, maxScale);
    return `[style*="font-size: ${fontSize}px"][style*="Inter"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  const sheet = document.createElement('style');
  sheet.textContent = rules.join('\n');
  document.head.append(sheet);
}
