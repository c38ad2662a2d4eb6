import type { ReactNode } from 'react';

import { ArticlePage } from '../components/ArticlePage';
import { creditsArticle } from '../i18n/articleText';

export function CreditsScreen(): ReactNode {
  return <ArticlePage testID="credits.screen" illustration="singing" article={creditsArticle} />;
}
