// The emulator now and then garbles a gRPC stream (github.com/firebase/firebase-tools/issues/8654).
// The SDK takes that for an overloaded server: it fails its reads, and stays away for a minute.
import {onLog} from 'firebase/app';
import {setLogLevel} from 'firebase/firestore';
import {createEmitter} from '../../../src/services/subscriptions.js';

const {subscribe, emit} = createEmitter();

setLogLevel('error');
onLog(({message}) => message.includes('Received message larger than max') && emit());

export const onGarbledStream = subscribe;
