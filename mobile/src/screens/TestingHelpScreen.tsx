import type { ReactNode } from 'react';

import { ArticlePage } from '../components/ArticlePage';
import { testingHelpArticle } from '../i18n/articleText';

export function TestingHelpScreen(): ReactNode {
  return (
    <ArticlePage
      testID="testingHelp.screen"
      illustration="analysing"
      article={testingHelpArticle}
    />
  );
}
