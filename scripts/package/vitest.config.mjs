// The installed package's tests. They need PostgreSQL, git and the npm registry.
export default {
  test: {
    root: import.meta.dirname,
    include: ['*.spec.mjs'],
    testTimeout: 300_000,
    hookTimeout: 900_000,
  },
};
