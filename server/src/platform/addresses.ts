import { BlockList, isIP } from 'node:net';

function rangeTest(...ranges: string[]): (host: string) => boolean {
  const family = (address: string): 'ipv4' | 'ipv6' =>
    isIP(address) === 6 ? 'ipv6' : 'ipv4';
  const list = new BlockList();
  for (const range of ranges) {
    const [network = '', bits] = range.split('/');
    list.addSubnet(network, Number(bits), family(network));
  }
  return host => {
    const address = host.replace(/^\[|\]$/g, '');
    return isIP(address) !== 0 && list.check(address, family(address));
  };
}

const isLoopbackAddress = rangeTest('127.0.0.0/8', '::1/128');

const isPrivateAddress = rangeTest(
  '10.0.0.0/8',
  '100.64.0.0/10',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
  'fe80::/10'
);

export function isLoopbackHost(host: string): boolean {
  return host === 'localhost' || isLoopbackAddress(host);
}

/** Other names are out, since whoever owns one can point it at this machine. */
export function isLanHost(host: string): boolean {
  return (
    isLoopbackHost(host) || isPrivateAddress(host) || host.endsWith('.local')
  );
}
