import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Article } from '../i18n/articleText';
import { layout } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Page } from './Page';
import { Section } from './Section';

type ArticlePageProps = { testID: string; illustration: IllustrationName; article: Article };

export function ArticlePage({ testID, illustration, article }: ArticlePageProps): ReactNode {
  return (
    <Page testID={testID} maxWidth={layout.maxTextWidth}>
      <View style={styles.illustration}>
        <Illustration name={illustration} width={180} />
      </View>
      <AppText>{article.introduction}</AppText>
      {article.sections.map(({ title, body }) => (
        <Card key={title}>
          <Section title={title}>
            <AppText selectable>{body}</AppText>
          </Section>
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
