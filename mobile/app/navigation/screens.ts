import Company from '../screens/CompanyScreen';
import * as laterScreens from './laterScreens';

export const SCREENS = { ...laterScreens, Company };

/** A phone has the whole app installed already. */
export async function loadLaterScreens(): Promise<void> {}
export function prepareForOffline(): void {}
