import { sql } from 'drizzle-orm';
import type { Routes, Subject } from '../subject';
import { articleRoutes } from './articleRoutes';
import { dropAbandonedFiles } from './reelFiles';
import { reelRoutes } from './reelRoutes';
import { installStarters } from './starters';
import { articles, reelChunks, reelFiles, reels } from './tables';

const NOT_PERSONAL = "It holds no person's data.";

/** Runs as the server starts, so that the very first request finds them. */
const starters: Routes = app => installStarters(app.services.database.asServer);

export const content: Subject = {
  name: 'content',
  routes: [starters, articleRoutes, reelRoutes],
  tables: [
    {
      table: articles,
      hers: id =>
        sql`${articles.validated_by} = (select id from professionals where user_id = ${id})`,
      omit: ['body_markdown', 'starter'],
      outlastsAccount: 'An article stays when its validator is erased, and loses its badge.',
    },
    ...[reels, reelFiles, reelChunks].map(table => ({
      table,
      notExported: NOT_PERSONAL,
      outlastsAccount: NOT_PERSONAL,
    })),
  ],
  jobs: [
    {
      name: 'drop-abandoned-uploads',
      cron: '12 * * * *',
      atStart: true,
      run: ({ database }) => dropAbandonedFiles(database.asServer),
    },
  ],
};
