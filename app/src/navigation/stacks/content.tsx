import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Article: { id: string };
    ArticleReview: { id: string };
    /** With no id, a new article. */
    ArticleEditor: { id?: string };
    ReelUpload: undefined;
  }
}

export const contentScreens: Screens = {
  Library: lazy(async () => ({
    default: (await import('@screens/library/LibraryScreen')).LibraryScreen,
  })),
  Article: lazy(async () => ({
    default: (await import('@screens/library/ArticleScreen')).ArticleScreen,
  })),
  ArticleReview: lazy(async () => ({
    default: (await import('@screens/library/ArticleReviewScreen')).ArticleReviewScreen,
  })),
  ArticleEditor: lazy(async () => ({
    default: (await import('@screens/library/ArticleEditorScreen')).ArticleEditorScreen,
  })),
  Reels: lazy(async () => ({ default: (await import('@screens/reels/ReelsScreen')).ReelsScreen })),
  ReelUpload: lazy(async () => ({
    default: (await import('@screens/reels/ReelUploadScreen')).ReelUploadScreen,
  })),
};
