import { type Listing, searchKey } from '@voicemail/contract';

export type DirectoryRow =
  | { kind: 'heading'; key: string; serviceType: string }
  | { kind: 'company'; key: string; company: Listing };

/** Puts a heading before each service type, even one that spans two pages. */
export function directoryRows(listings: Listing[]): DirectoryRow[] {
  // A company that was renamed between two pages can come twice.
  const companies = new Map(listings.map(company => [company.id, company]));
  const rows: DirectoryRow[] = [];
  let lastGroup: string | undefined;
  for (const [id, company] of companies) {
    const group = searchKey(company.serviceType);
    if (group !== lastGroup) {
      rows.push({
        kind: 'heading',
        key: `before-${id}`,
        serviceType: company.serviceType,
      });
    }
    lastGroup = group;
    rows.push({ kind: 'company', key: id, company });
  }
  return rows;
}
