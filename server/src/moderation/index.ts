export {
  listCompanies,
  listReports,
  requireAccount,
  setSuspended,
  type AccountLine,
  type CompanyLine,
  type ReportLine,
} from './operator';
export { registerModeration } from './reporting';
