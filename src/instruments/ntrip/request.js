import {Buffer} from 'buffer';
import {latin1ToBytes} from '../../formats/bytes.js';
import {Problem} from '../../survey/problem.js';

// Some casters answer 401 to an agent whose name does not start with NTRIP.
const USER_AGENT = 'NTRIP Tribrach/1.0';

/** A host name, an IPv4 address or an IPv6 address, with no scheme, port or path. */
export const HOST_PATTERN = /^([\w-]+(\.[\w-]+)*\.?|[\da-f]*(:[\da-f.]*){2,7})$/i;

// Casters compare the path as it is sent, so only what could break the request is escaped.
const pathOf = (mountpoint) => `/${mountpoint.replace(/[^!-~]+/g, encodeURIComponent)}`;

const authorityOf = (host, port) => `${host.includes(':') ? `[${host}]` : host}:${Number(port)}`;

/** The request for a mountpoint's stream or, with no mountpoint, for the source table. */
export const buildRequest = ({host, port, version, mountpoint = '', username, password}, gga) => {
  if (!HOST_PATTERN.test(host)) throw new Problem('link.badHost');
  const credential = Buffer.from(`${username}:${password ?? ''}`).toString('base64');
  const second = version !== 1;
  const lines = [
    `GET ${pathOf(mountpoint)} HTTP/${second ? '1.1' : '1.0'}`,
    second && `Host: ${authorityOf(host, port)}`,
    second && 'Ntrip-Version: Ntrip/2.0',
    `User-Agent: ${USER_AGENT}`,
    username && `Authorization: Basic ${credential}`,
    second && gga && `Ntrip-GGA: ${gga}`,
    second && 'Connection: close',
  ];
  return latin1ToBytes(`${lines.filter(Boolean).join('\r\n')}\r\n\r\n`);
};
