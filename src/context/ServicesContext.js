import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** @returns {ReturnType<typeof import('../services/createServices').createServices>} */
export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside a ServicesProvider');
  }
  return services;
}

export function usePlatform() {
  return useServices().platform;
}
