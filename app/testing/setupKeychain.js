// react-native-keychain ships no mock. This one keeps generic passwords in memory, by service.
const entries = new Map();
const serviceOf = options => options?.service ?? 'default';

module.exports = {
  ...jest.requireActual('react-native-keychain/src/enums'),
  entries,
  setGenericPassword: jest.fn(async (username, password, options) => {
    const service = serviceOf(options);
    entries.set(service, { username, password, service, storage: 'memory' });
    return { service, storage: 'memory' };
  }),
  getGenericPassword: jest.fn(async options => entries.get(serviceOf(options)) ?? false),
  hasGenericPassword: jest.fn(async options => entries.has(serviceOf(options))),
  resetGenericPassword: jest.fn(async options => {
    entries.delete(serviceOf(options));
    return true;
  }),
};
