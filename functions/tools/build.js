import {build} from 'esbuild';
import {bundleOptions} from './bundle.js';

await build(bundleOptions);
