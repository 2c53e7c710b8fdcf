import {getClientNetwork} from './clientNetwork';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:0DB8:1:2::9', '2001:db8:1:2::/64'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
  ['::1', '0:0:0:0::/64'],
])('getClientNetwork maps %s to %s', (ipAddress, expectedNetwork) => {
  expect(getClientNetwork(ipAddress)).toBe(expectedNetwork);
});
