import { installMemoryApi, refuse } from '../../../testing/memoryApi';
import { keptArticles, listArticles, openArticle } from './keptArticles';

const ARTICLE = {
  id: 'a',
  title: 'Sample',
  category: 'mental',
  version: 1,
  published: true,
  validated_by: 'p',
};

let api;
const lists = (items, more = false) =>
  api.route('GET /articles', () => ({ items, cursor: '', more }));

beforeEach(async () => {
  api = installMemoryApi();
  api.route('GET /articles/:id', () => ARTICLE);
  await api.signIn();
  await openArticle('a');
});

test('an opened article is read from the device when the server fails', async () => {
  api.route('GET /articles/:id', () => refuse(503));
  expect(await openArticle('a')).toEqual(ARTICLE);
  await expect(openArticle('never-opened')).rejects.toBeDefined();
});

test('a withdrawn article is forgotten when she opens it', async () => {
  api.route('GET /articles/:id', () => refuse(404, 'not_found'));
  expect(await openArticle('a')).toBeNull();
  expect(await keptArticles()).toEqual([]);
});

test('only the whole Library can show that an article was withdrawn', async () => {
  lists([], true);
  await listArticles();
  lists([]);
  await listArticles('general');
  expect(await keptArticles()).toEqual([ARTICLE]);
  await listArticles();
  expect(await keptArticles()).toEqual([]);
});

test.each([{ validated_by: null }, { version: 2 }])(
  'a copy loses its badge after %j',
  async change => {
    lists([{ ...ARTICLE, ...change }]);
    await listArticles();
    expect(await keptArticles()).toEqual([{ ...ARTICLE, validated_by: null }]);
  },
);
