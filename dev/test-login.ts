/** The account that `npm run dev` creates in the development database. */
export const TEST_LOGIN = { email: 'hiker@example.com', password: 'development-password' };
