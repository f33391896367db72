import { parseServerAddress } from './serverAddress';

it.each([
  [' Notices.Example.org/ ', 'https://notices.example.org'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['kitchen.local:3000', 'http://kitchen.local:3000'],
  ['10.example.org', 'https://10.example.org'],
  ['HTTP://example.org/School/', 'http://example.org/School'],
  ['', null],
  ['my server', null],
  ['ftp://example.org', null],
])('reads the address "%s" as %s', (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});
