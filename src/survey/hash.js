import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

export const sha256Hex = (bytes) => bytesToHex(sha256(bytes));
