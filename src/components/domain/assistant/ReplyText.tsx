import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { palette, typefaces, typeScale } from '@/theme/tokens';

/** A model's words must neither fetch an image nor hide where a link leads. */
const parser = MarkdownIt().disable(['image', 'link', 'autolink', 'reference']);

/** Only `rem` follows a browser's text size. */
const sized = (px: number): number => (Platform.OS === 'web' ? (`${px / 16}rem` as never) : px);

const strong = { fontFamily: typefaces.strong, fontWeight: 'normal' } as const;
const heading = { ...strong, fontSize: sized(typeScale.title[0]), marginTop: 4 };

const styles = StyleSheet.create({
  body: {
    fontFamily: typefaces.body,
    fontSize: sized(typeScale.body[0]),
    lineHeight: sized(typeScale.body[1]),
    color: palette.ink,
    gap: 8,
  },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
});

export function ReplyText({ text }: { text: string }): ReactNode {
  return (
    <Markdown markdownit={parser} style={styles}>
      {text}
    </Markdown>
  );
}
