import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { Button, Card } from '@/components/ui';
import { copyText, shareText } from '@/services/device/shareText';
import { palette, typefaces, typeScale } from '@/theme/tokens';

/** A model's words must neither fetch an image nor hide where a link leads. */
const parser = MarkdownIt().disable(['image', 'link', 'autolink', 'reference']);

const strong = { fontFamily: typefaces.strong, fontWeight: 'normal' } as const;
const heading = { ...strong, fontSize: typeScale.title[0], marginTop: 4 };

const styles = StyleSheet.create({
  body: {
    fontFamily: typefaces.body,
    fontSize: typeScale.body[0],
    lineHeight: typeScale.body[1],
    color: palette.ink,
    gap: 8,
  },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
});

export function Reply({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <Markdown markdownit={parser} style={styles}>
        {text}
      </Markdown>
      <View className="-mx-2 -mb-2 flex-row justify-end">
        <Button kind="plain" icon="copy-outline" label="Copy" onPress={() => copyText(text, 'Answer')} />
        <Button
          kind="plain"
          icon="share-social-outline"
          label="Share"
          onPress={() => shareText(text, 'Answer')}
        />
      </View>
    </Card>
  );
}
