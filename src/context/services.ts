import { createContext, use } from 'react';
import type { Db } from '../services/records/connection';
import type { Extras } from '../types/extras';

export interface Services extends Extras {
  db: Db;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The records are not open yet');
  return services;
}
