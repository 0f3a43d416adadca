import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {useStore} from 'zustand';
import {useBuiltServices} from '../hooks/useBuiltServices.js';
import {createUserServices} from '../services/createServices.js';
import {ServicesProvider, useServices} from './ServicesContext.jsx';

// Services know whether the network is up and say so, so a query runs, and fails, at once.
const QUERY_DEFAULTS = {queries: {networkMode: 'always', retry: false}};

const SignedIn = ({uid, children}) => {
  const device = useServices();
  const services = useBuiltServices(
    useCallback(() => createUserServices(device, uid), [device, uid]),
  );
  const [queryClient] = useState(() => new QueryClient({defaultOptions: QUERY_DEFAULTS}));
  if (!services) return null;
  return (
    <ServicesProvider services={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesProvider>
  );
};

/** `{uid, email, displayName, emailVerified, certified, admin}`, or null when signed out. */
export const useUser = () => useStore(useServices().account.state, ({user}) => user);

export const AccountProvider = ({children}) => {
  const uid = useUser()?.uid;
  return uid ? (
    <SignedIn key={uid} uid={uid}>
      {children}
    </SignedIn>
  ) : (
    children
  );
};
