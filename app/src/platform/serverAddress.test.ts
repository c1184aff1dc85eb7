import { chooseServerAddress } from './serverAddress';

it('uses the setting, without spaces or a closing slash', () => {
  expect(chooseServerAddress(' https://marea.example/ ', false)).toBe('https://marea.example');
  expect(chooseServerAddress('http://localhost:4000', true)).toBe('http://localhost:4000');
});

it("uses the developer's computer in a debug build with no setting", () => {
  expect(chooseServerAddress(undefined, true)).toBe('http://localhost:3000');
  expect(chooseServerAddress('', true)).toBe('http://localhost:3000');
});

it.each([undefined, '', 'http://marea.example', 'marea.example'])(
  'refuses %p in a release',
  setting => {
    expect(() => chooseServerAddress(setting, false)).toThrow(/MAREA_SERVER_URL/);
  },
);
