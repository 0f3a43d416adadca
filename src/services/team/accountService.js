import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updateProfile,
} from 'firebase/auth';
import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';
import {Problem} from '../../survey/problem.js';
import {stopAll} from '../subscriptions.js';
import {createCountdown} from '../timers.js';
import {SESSION_LOST, withAuthProblems} from './authProblems.js';

const RETRY_MS = 30_000;

const describeUser = async (session, {renewToken = false} = {}) => {
  const {claims} = await session.getIdTokenResult(renewToken);
  return {
    uid: session.uid,
    email: session.email,
    displayName: session.displayName || session.email,
    emailVerified: session.emailVerified,
    certified: claims.certified === true,
    admin: claims.admin === true,
  };
};

/**
 * Who uses this device. `user` is the saved account, there at once and without a network, and
 * only signing out clears it. `sessionLost` means that Firebase wants the password again; until
 * then the account's work stays open on the device, and nothing reaches the cloud.
 */
export const createAccountService = ({platform, settings, network}) => {
  const {auth} = platform.firebase;
  const state = createStore(() => ({
    user: settings.get('account') ?? null,
    unreachable: false,
    sessionLost: false,
  }));
  const savedUid = () => state.getState().user?.uid;

  const remember = async (user) => {
    const changed = !shallow(user, state.getState().user);
    state.setState({unreachable: false, sessionLost: false, ...(changed && {user})});
    if (changed) await settings.set({account: user});
  };

  const currentSession = async () => {
    if (!network.state.getState().online) throw new Problem('cloud.unreachable');
    await auth.authStateReady();
    if (!auth.currentUser || auth.currentUser.uid !== savedUid()) throw new Problem(SESSION_LOST);
    return auth.currentUser;
  };

  /** Renews the token, and with it the name, verification and certification. */
  const refresh = withAuthProblems(async () => {
    const uid = savedUid();
    try {
      const session = await currentSession();
      await session.reload();
      const user = await describeUser(session, {renewToken: true});
      if (user.uid === savedUid()) await remember(user);
    } catch (error) {
      if (uid === savedUid()) state.setState(({sessionLost}) => ({unreachable: !sessionLost}));
      throw error;
    }
  });

  const signIn = withAuthProblems(async ({email, password}) => {
    const {user: session} = await signInWithEmailAndPassword(auth, email, password);
    await remember(await describeUser(session));
  });

  const signUp = withAuthProblems(async ({displayName, email, password, language}) => {
    const {user: session} = await createUserWithEmailAndPassword(auth, email, password);
    try {
      await updateProfile(session, {displayName});
      auth.languageCode = language;
      await sendEmailVerification(session);
    } finally {
      // The account exists by now, and both steps can be repeated from inside it.
      await remember(await describeUser(session));
    }
  });

  const sendVerification = withAuthProblems(async (language) => {
    auth.languageCode = language;
    await sendEmailVerification(await currentSession());
  });

  const sendPasswordReset = withAuthProblems(async ({email, language}) => {
    auth.languageCode = language;
    await sendPasswordResetEmail(auth, email).catch((error) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  });

  // The saved account goes first, because Firebase may be stalled on a silent network.
  const signOut = () => Promise.all([remember(null), auth.signOut()]);

  // A failure is already in `state`, where the banners read it.
  const refreshQuietly = () => savedUid() && refresh().catch(() => {});

  const followSession = (session) => {
    if (savedUid() && session?.uid !== savedUid()) {
      state.setState({sessionLost: true, unreachable: false});
    }
  };

  const retry = createCountdown(RETRY_MS, refreshQuietly);
  const retryWhileUnreachable = ({unreachable}) => {
    if (unreachable && network.state.getState().online) retry.restart();
    else retry.stop();
  };

  const stops = [
    onAuthStateChanged(auth, followSession),
    network.state.subscribe(({online}, before) => online && !before.online && refreshQuietly()),
    state.subscribe(retryWhileUnreachable),
    retry.stop,
  ];
  refreshQuietly();

  const dispose = () => stopAll(stops);

  return {state, refresh, signIn, signUp, signOut, sendVerification, sendPasswordReset, dispose};
};
