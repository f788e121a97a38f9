// bcrypt, because Supabase Auth uses it: accounts can move between the two. It works off the event loop.
const bcrypt = () => import('bcrypt');

export const hashPassword = async (password: string, cost = 10) => (await bcrypt()).hash(password, cost);

export const verifyPassword = async ({ password, hash }: { password: string; hash: string }) =>
  (await bcrypt()).compare(password, hash);
