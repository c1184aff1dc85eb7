// `npm test` needs Node alone, so it leaves out the package's *.spec file (`npm run test:package`).
export default { test: { include: ['*.test.mjs'] } };
