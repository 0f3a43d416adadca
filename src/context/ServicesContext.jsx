import {createContext, useContext} from 'react';

const ServicesContext = createContext(null);

export const ServicesProvider = ({services, children}) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

/** The device's services and, once someone is signed in, that account's too. */
export const useServices = () => useContext(ServicesContext);
