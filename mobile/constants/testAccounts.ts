/** The fixed users that a server in local mode signs in. */
export const TEST_CUSTOMER = {
  idToken: 'local:customer',
  name: 'Test Customer',
};
export const TEST_BUSINESS = {
  idToken: 'local:business',
  name: 'Test Business',
};
