export { channelsOf, logoUrlOf, presentListing } from './present';
export { changeCompany, noCompanyRefusal } from './profile';
export { registerCompanies } from './routes';
export { divideAt, gramsToFind, runsOf, searchColumns } from './searchColumns';
export { hasSlug, slugParams, unknownCompanyRefusal } from './slugs';
export { readLogo } from './logo';
export { drawInTurn } from './qrCode';
export { isReachable } from './reach';
