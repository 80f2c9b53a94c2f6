import type { AppServices } from '../types/services';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
