import {pathOf} from '../../../dev/prerequisites.js';

export const PHONE = {width: 360, height: 640};
export const TABLET = {width: 1024, height: 640};

export const launchOptions = {
  executablePath: pathOf('chromium'),
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};
