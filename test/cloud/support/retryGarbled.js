// A test gets a second try only if the emulator garbled a stream during its first.
import {onGarbledStream} from './garbling.js';

const tried = new Set();
const currentTest = () => expect.getState().currentTestName;

jest.retryTimes(1, {logErrorsBeforeRetry: true});

onGarbledStream(() => tried.delete(currentTest()));

beforeEach(() => {
  if (tried.has(currentTest())) {
    throw new Error('Failed as logged above, or its name is used twice');
  }
  tried.add(currentTest());
});
