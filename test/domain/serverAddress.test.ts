import { parseServerAddress } from '../../src/domain/serverAddress';

it.each([
  ['assets.example.com', 'https://assets.example.com'],
  [' HTTPS://Assets.Example.com/ ', 'https://assets.example.com'],
  ['assets.example.com:8443/Tagbeam/', 'https://assets.example.com:8443/Tagbeam'],
  ['192.0.2.10', 'https://192.0.2.10'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
])('reads %j as %s', (address, url) => {
  expect(parseServerAddress(address, false)).toEqual({ isValid: true, url });
});

it.each([
  '',
  'https://',
  'assets example.com',
  'ftp://assets.example.com',
  'sam@example.com',
  'assets.example.com:99999',
  'assets.example.com/?page=1',
])('refuses %j as malformed', address => {
  expect(parseServerAddress(address, false)).toEqual({ isValid: false, problem: 'malformed' });
});

it.each([
  ['http://assets.example.com', true],
  ['http://localhost.example.com', true],
  ['http://localhost:4000', false],
])('refuses %s as insecure when allowsLocalHttp is %s', (address, allowsLocalHttp) => {
  expect(parseServerAddress(address, allowsLocalHttp)).toMatchObject({ problem: 'insecure' });
});

it.each(['http://localhost:4000', 'http://10.0.2.2:4000'])('accepts %s in a debug build', url => {
  expect(parseServerAddress(url, true)).toEqual({ isValid: true, url });
});
