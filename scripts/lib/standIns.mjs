/** The test code among a bundle's source files. A library's own `testing` folder is its affair. */
export function findStandIns(sources) {
  return sources.filter(source => {
    const file = source.replaceAll('\\', '/');
    return /(^|\/)node_modules\//.test(file)
      ? /node_modules\/(@testing-library|@jest|fast-check)\/|\/jest\/|jest-mock/.test(file)
      : /(^|\/)(testing|__mocks__|e2e)\/|\.(test|spec)\.\w+$/.test(file);
  });
}
